import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'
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
		<View className='absolute top-3 flex-row items-center gap-2 self-center rounded-full border border-line bg-surface px-3.5 py-2'>
			<Icon icon={CloudUpload} tone='link' size={16} />
			<Text variant='caption'>{wordUpload(progress)}</Text>
		</View>
	)
}
