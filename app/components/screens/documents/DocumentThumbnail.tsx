import FileIcon from 'lucide-react-native/icons/file'
import FileImage from 'lucide-react-native/icons/file-image'
import FileLock from 'lucide-react-native/icons/file-lock'
import FileText from 'lucide-react-native/icons/file-text'
import { useEffect, useState } from 'react'
import { Image, View } from 'react-native'

import { Icon } from '@/components/ui/icon/Icon'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { toBase64 } from '@/libs/bytes'
import type { Version } from '@/libs/e2ee/document'
import { PDF_TYPE, hasPreview } from '@/libs/file-type'
import type { DocumentView } from '@/store/documents/document-view'
import { cn } from '@/utils/cn'

/** By the version's own object, so that no picture outlives its session. */
const drawn = new WeakMap<Version, string>()

function useThumbnail(documentId = '', version?: Version) {
	const { files } = useSession()
	const online = useAppSelector(state => state.sync.online)
	const [loaded, setLoaded] = useState<{ id: string; uri: string }>()

	useEffect(() => {
		if (!version?.thumbnail || drawn.has(version)) return
		const abort = new AbortController()
		void files.thumbnail(documentId, version, abort.signal).then(jpeg => {
			if (!jpeg) return
			const uri = `data:image/jpeg;base64,${toBase64(jpeg)}`
			drawn.set(version, uri)
			if (!abort.signal.aborted) setLoaded({ id: version.id, uri })
		})
		return () => abort.abort()
	}, [documentId, files, online, version])

	return (
		version &&
		(drawn.get(version) ??
			(loaded?.id === version.id ? loaded.uri : undefined))
	)
}

function iconOf(version?: Version) {
	if (!version) return FileLock
	if (version.type === PDF_TYPE) return FileText
	return hasPreview(version.type) ? FileImage : FileIcon
}

interface DocumentThumbnailProps {
	document: DocumentView | undefined
	className?: string
}

export function DocumentThumbnail({
	document,
	className
}: DocumentThumbnailProps) {
	const version = document?.problem ? undefined : document?.current
	const uri = useThumbnail(document?.id, version)

	return (
		<View
			aria-hidden
			className={cn(
				'h-12 w-9 items-center justify-center overflow-hidden rounded border border-line bg-canvas',
				className
			)}
			style={{ pointerEvents: 'none' }}
		>
			{uri ? (
				<Image source={{ uri }} className='h-full w-full' />
			) : (
				<Icon
					icon={iconOf(version)}
					tone={version ? 'link' : 'soft'}
					size={18}
				/>
			)}
		</View>
	)
}
