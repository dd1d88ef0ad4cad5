import CloudUpload from 'lucide-react-native/icons/cloud-upload'

import { FloatingNote } from '@/components/ui/banner/FloatingNote'
import { useAppSelector } from '@/hooks/useAppSelector'

import type { DocumentView } from '@/store/documents/document-view'

import { wordUpload } from '../documents/document-words'

/** Floats over the preview while a version is on this device only. */
export function UploadNote({ document }: { document: DocumentView }) {
	const upload = document.uploads.find(item => !item.error)
	const progress = useAppSelector(
		state => upload && state.outbox.progress[upload.client_id]
	)
	if (!upload) return null
	return (
		<FloatingNote
			icon={CloudUpload}
			message={wordUpload(progress)}
			className='top-3'
		/>
	)
}
