import FileIcon from 'lucide-react-native/icons/file'
import { useCallback } from 'react'
import { View } from 'react-native'

import { FileViewer } from '@/components/ui/file-viewer/FileViewer'
import { ProgressBar } from '@/components/ui/progress/ProgressBar'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { Text } from '@/components/ui/text/Text'
import { useLoad } from '@/hooks/useLoad'
import { useSession } from '@/hooks/useSession'

import type { Version } from '@/libs/e2ee/document'
import { exportName } from '@/libs/file-name'
import { hasPreview } from '@/libs/file-type'
import type { Progress } from '@/services/documents/tasks.service'
import type { DocumentView } from '@/store/documents/document-view'
import { formatSize } from '@/utils/format'

import { FileError } from './FileError'

interface VersionPreviewProps {
	document: DocumentView
	version: Version
}

export function VersionPreview({ document, version }: VersionPreviewProps) {
	const { files, me } = useSession()
	const { id, title, canDownload } = document
	const {
		value: file,
		error,
		fraction,
		retry
	} = useLoad(
		useCallback(
			(progress: Progress) => files.open(id, version.id, progress),
			[files, id, version.id]
		)
	)

	if (error) return <FileError error={error} onRetry={retry} />
	if (!file)
		return fraction === undefined ? (
			<LoadingState label='Opening' />
		) : (
			<View className='grow items-center justify-center gap-3'>
				<Text tone='soft'>
					Downloading {formatSize(version.blob.size)}
				</Text>
				<ProgressBar
					label='Downloading'
					value={fraction}
					className='w-48'
				/>
			</View>
		)
	if (!hasPreview(version.type))
		return (
			<EmptyState
				icon={FileIcon}
				title={exportName(title, version.file_name)}
				message={`This kind of file has no preview. ${
					canDownload
						? 'Export it to open it in another app.'
						: 'Ask its owner to let you download it.'
				}`}
			/>
		)
	return (
		<FileViewer
			file={file}
			type={version.type}
			title={title}
			watermark={canDownload ? undefined : me.email}
		/>
	)
}
