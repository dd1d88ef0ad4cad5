import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { useEscape } from '@/hooks/useEscape'

import { arrowKeysAmong } from '../touchable/browser-events'

/** The `ToolButton`s that act on a selection. Esc and Android's Back end it. */
export function SelectionToolbar({
	onCancel,
	children
}: PropsWithChildren<{ onCancel: () => void }>) {
	useEscape(onCancel)
	return (
		<View
			role='toolbar'
			aria-label='Selection'
			className='flex-row border-t border-line bg-surface px-2 py-1'
			{...arrowKeysAmong('button')}
		>
			{children}
		</View>
	)
}
