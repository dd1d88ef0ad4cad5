import { type PropsWithChildren, use, useLayoutEffect } from 'react'
import { View } from 'react-native'

import { useEscape } from '@/hooks/useEscape'
import { HideTabsContext } from '@/navigation/navigation.context'

import { arrowKeysAmong } from '../touchable/browser-events'

/** The `ToolButton`s that act on a selection, in place of the tabs. Esc and Android's Back end it. */
export function SelectionToolbar({
	onCancel,
	children
}: PropsWithChildren<{ onCancel: () => void }>) {
	const hideTabs = use(HideTabsContext)
	useEscape(onCancel)
	useLayoutEffect(() => {
		hideTabs?.(true)
		return () => hideTabs?.(false)
	}, [hideTabs])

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
