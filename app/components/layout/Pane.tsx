import { createContext, use } from 'react'
import { View, type ViewProps } from 'react-native'

import { cn } from '@/utils/cn'

export const ShownContext = createContext(true)

/** While not shown it keeps its state and scroll position, out of reach of the keyboard and screen readers. */
export function Pane({
	shown,
	className,
	...props
}: ViewProps & { shown: boolean }) {
	return (
		<ShownContext value={use(ShownContext) && shown}>
			<View
				aria-hidden={!shown}
				className={cn(className, !shown && 'web:invisible')}
				{...props}
			/>
		</ShownContext>
	)
}
