import { useSyncExternalStore } from 'react'
import { View } from 'react-native'

import { ViewerFrame } from '@/platform/viewer/ViewerFrame'
import { thumbnailRequests } from '@/platform/viewer/pdf-thumbnail'

/** Mounted once, out of sight. It holds a viewer only while a PDF's thumbnail is being drawn. */
export function ThumbnailRenderer() {
	const request = useSyncExternalStore(
		thumbnailRequests.subscribe,
		thumbnailRequests.current
	)
	if (!request) return null
	const { id, ...frame } = request

	return (
		<View
			aria-hidden
			className='pointer-events-none absolute size-px overflow-hidden opacity-0 web:invisible'
		>
			<ViewerFrame key={id} title='Thumbnail' {...frame} />
		</View>
	)
}
