import { useState } from 'react'
import { View } from 'react-native'

import { Preview, type PreviewProps } from './Preview'

/** Fills its parent with a PDF or an image. `file` must keep its identity between renders. */
export function FileViewer(props: Omit<PreviewProps, 'onRetry'>) {
	const [opening, setOpening] = useState({ file: props.file, count: 0 })
	const reopen = () =>
		setOpening({ file: props.file, count: opening.count + 1 })
	if (opening.file !== props.file) reopen()

	return (
		<View className='flex-1 bg-raised'>
			<Preview
				key={`${opening.count} ${props.watermark}`}
				onRetry={reopen}
				{...props}
			/>
		</View>
	)
}
