import {
	type GestureResponderEvent,
	Pressable,
	type PressableProps
} from 'react-native'

import { cn } from '@/utils/cn'

import { onKeys, onRightClick } from './browser-events'

export interface TouchableProps extends PressableProps {
	/** A long press, a right click or the keyboard's menu key. */
	onMenu?: (event: GestureResponderEvent) => void
}

// Browsers give the space bar only to real buttons.
const SPACE_PRESSES = onKeys({ ' ': event => event.currentTarget.click() })

/** The base of everything that can be pressed. */
export function Touchable({
	role = 'button',
	onMenu,
	className,
	...props
}: TouchableProps) {
	return (
		<Pressable
			role={role}
			onLongPress={onMenu}
			className={cn('active:opacity-70', className)}
			{...(role !== 'button' && SPACE_PRESSES)}
			{...(onMenu && onRightClick(onMenu))}
			{...props}
		/>
	)
}
