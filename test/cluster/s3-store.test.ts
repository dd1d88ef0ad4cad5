import { createS3Store } from '../../server/src/blobs/s3-store'
import { blobStoreContract } from '../server/blob-store.contract'
import { store } from './cluster'

const bucket = await store.createBucket()

blobStoreContract(
	createS3Store(bucket),
	createS3Store({ ...bucket, S3_BUCKET: 'never-created' })
)
