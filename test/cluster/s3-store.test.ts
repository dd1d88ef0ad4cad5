import { createS3Store } from '../../server/src/blobs/s3-store'
import { blobStoreContract } from '../server/blob-store.contract'
import { store } from './cluster'

blobStoreContract(async () => {
	const bucket = await store.createBucket()
	return [bucket, { ...bucket, S3_BUCKET: 'never-created' }].map(
		createS3Store
	)
})
