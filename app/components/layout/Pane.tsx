import { createContext, use } from 'react'
import { View, type ViewProps } from 'react-native'

import { cn } from '@/utils/cn'

import { usePaneFocus } from './usePaneFocus'

export const ShownContext = createContext(true)

interface PaneProps extends ViewProps {
	shown: boolean
	claimsFocus?: boolean
	/** While set, another pane looks after the keyboard's focus. */
	lendsFocus?: boolean
}

/** While not shown it keeps its state and scroll position, out of reach of the keyboard and screen readers. */
export function Pane({
	shown,
	claimsFocus = false,
	lendsFocus,
	className,
	...props
}: PaneProps) {
	const isShown = use(ShownContext) && shown
	const focus = usePaneFocus(isShown && !lendsFocus, claimsFocus)

	return (
		<ShownContext value={isShown}>
			<View
				aria-hidden={!shown}
				className={cn(className, !shown && 'web:invisible')}
				{...focus}
				{...props}
			/>
		</ShownContext>
	)
}
