import { useRef, useState } from 'react'
import { View } from 'react-native'

import type { ByteSource } from '@/libs/bytes'
import { ViewerFrame } from '@/platform/viewer/ViewerFrame'
import type { ViewerHandle } from '@/platform/viewer/viewer.interface'
import type { ViewerReport } from '@/platform/viewer/viewer.schema'

import { ErrorState } from '../state/ErrorState'
import { LoadingState } from '../state/LoadingState'
import { PasswordPrompt } from './PasswordPrompt'
import { ZoomBar } from './ZoomBar'
import { useViewable } from './useViewable'

export interface PreviewProps {
	file: ByteSource
	type: string
	title: string
	/** Shown over the pages. With it, nothing can be copied, printed or saved. */
	watermark?: string
	onRetry: () => void
}

const CANNOT_SHOW = 'This file cannot be shown'
const BROKEN =
	'It arrived exactly as it was stored, but it is not a readable PDF or image. Ask for a fresh copy, or try it in another app.'

export function Preview({
	file,
	type,
	title,
	watermark,
	onRetry
}: PreviewProps) {
	const frame = useRef<ViewerHandle>(null)
	const [report, setReport] = useState<ViewerReport>()
	const { viewable, refusal } = useViewable(file, type)

	if (refusal || report?.type === 'broken')
		return <ErrorState title={CANNOT_SHOW} message={refusal ?? BROKEN} />
	if (report?.type === 'stopped')
		return (
			<ErrorState
				title='The preview stopped'
				message='Your file is safe. Check your connection, and try again.'
				onRetry={onRetry}
			/>
		)

	return (
		<>
			{viewable && (
				<ViewerFrame
					ref={frame}
					title={`Preview of ${title}`}
					file={viewable}
					job={{ type: 'show', title, watermark }}
					onReport={setReport}
				/>
			)}
			{report?.type === 'shown' ? (
				<ZoomBar
					{...report}
					onZoom={step => frame.current?.send({ type: 'zoom', step })}
				/>
			) : (
				<View className='absolute inset-0'>
					{report?.type === 'password' ? (
						<PasswordPrompt
							request={report}
							onAnswer={password =>
								frame.current?.send({
									type: 'password',
									password
								})
							}
						/>
					) : (
						<LoadingState label='Opening the preview' />
					)}
				</View>
			)}
		</>
	)
}
