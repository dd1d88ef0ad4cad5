import {
	DefaultTheme,
	NavigationContainer,
	type ParamListBase
} from '@react-navigation/native'
import type { ComponentProps } from 'react'

import { Toaster } from '@/components/ui/toast/Toaster'
import { OverlayProvider } from '@/providers/OverlayProvider'

// Screens bring their own ground, and a tab's list shows through its empty stack.
const THEME = {
	...DefaultTheme,
	colors: { ...DefaultTheme.colors, background: 'transparent' }
}

/** Dialogs and toasts belong to their container, so none outlives the session that it tells of. */
export function Container({
	children,
	...props
}: ComponentProps<typeof NavigationContainer<ParamListBase>>) {
	return (
		<NavigationContainer
			theme={THEME}
			documentTitle={{ enabled: false }}
			{...props}
		>
			<OverlayProvider>
				{children}
				<Toaster />
			</OverlayProvider>
		</NavigationContainer>
	)
}
