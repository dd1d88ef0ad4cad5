import { useRef } from 'react'
import { type GestureResponderEvent, View } from 'react-native'

import { onKeys } from '@/components/ui/touchable/browser-events'

import type { Handle } from '@/libs/scan/crop'
import type { Point } from '@/libs/scan/geometry'

export const HANDLE_SIZE = 44
/** In points on the screen. */
const STEP = { fine: 2, coarse: 16 }

const ARROWS = [
	{ name: 'ArrowLeft', label: 'Move left', x: -1, y: 0 },
	{ name: 'ArrowRight', label: 'Move right', x: 1, y: 0 },
	{ name: 'ArrowUp', label: 'Move up', x: 0, y: -1 },
	{ name: 'ArrowDown', label: 'Move down', x: 0, y: 1 }
]

const LOOKS = {
	corner: 'h-7 w-7 rounded-full border-2 border-white bg-brand/60',
	edge: 'h-3.5 w-3.5 rounded-full border-2 border-brand bg-white'
}

interface CropHandleProps {
	label: string
	kind: Handle['kind']
	at: Point
	/** Both get the whole way since the drag began. A key press is a whole drag. */
	onDrag: (by: Point) => void
	onDrop: (by: Point) => void
}

export function CropHandle({
	label,
	kind,
	at,
	onDrag,
	onDrop
}: CropHandleProps) {
	const drag = useRef({ from: at, by: { x: 0, y: 0 } })

	function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
		const { from } = drag.current
		drag.current.by = { x: pageX - from.x, y: pageY - from.y }
		onDrag(drag.current.by)
	}

	function grab(event: GestureResponderEvent) {
		drag.current.from = {
			x: event.nativeEvent.pageX,
			y: event.nativeEvent.pageY
		}
		follow(event)
	}

	function nudge(name: string, step: number) {
		const arrow = ARROWS.find(each => each.name === name)
		if (arrow) onDrop({ x: arrow.x * step, y: arrow.y * step })
	}

	const drop = () => onDrop(drag.current.by)

	return (
		<View
			accessible
			role='button'
			tabIndex={0}
			aria-label={label}
			accessibilityActions={ARROWS}
			onAccessibilityAction={({ nativeEvent }) =>
				nudge(nativeEvent.actionName, STEP.coarse)
			}
			{...onKeys(
				Object.fromEntries(
					ARROWS.map(({ name }) => [
						name,
						({ shiftKey }) =>
							nudge(name, shiftKey ? STEP.coarse : STEP.fine)
					])
				)
			)}
			onStartShouldSetResponder={() => true}
			onResponderTerminationRequest={() => false}
			onResponderGrant={grab}
			onResponderMove={follow}
			onResponderRelease={drop}
			onResponderTerminate={drop}
			className='absolute items-center justify-center rounded-full web:cursor-move web:touch-none'
			style={{
				width: HANDLE_SIZE,
				height: HANDLE_SIZE,
				left: at.x - HANDLE_SIZE / 2,
				top: at.y - HANDLE_SIZE / 2
			}}
		>
			<View className={LOOKS[kind]} />
		</View>
	)
}
