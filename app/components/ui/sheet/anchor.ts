import type { GestureResponderEvent } from 'react-native'

export interface Anchor {
	left: number
	right: number
	top: number
	bottom: number
}

const WIDTH = 288
const MARGIN = 8
const GAP = 4

/** A small control's frame, or the place within a large one that was pressed. */
export function anchorOf({
	currentTarget,
	nativeEvent
}: GestureResponderEvent): Anchor {
	const { pageX: x, pageY: y } = nativeEvent
	const frame = currentTarget?.getBoundingClientRect()
	return frame && (frame.width < WIDTH || !x)
		? frame
		: { left: x, right: x, top: y, bottom: y }
}

/** Puts a popover on the side of its anchor that has more room. */
export function placeBeside(
	anchor: Anchor,
	{ width, height }: { width: number; height: number }
) {
	const fitsRight = anchor.left + WIDTH + MARGIN <= width
	const below = height - anchor.bottom
	return {
		width: WIDTH,
		left: Math.max(
			MARGIN,
			Math.min(
				fitsRight ? anchor.left : anchor.right - WIDTH,
				width - WIDTH - MARGIN
			)
		),
		maxHeight: Math.max(below, anchor.top) - GAP - MARGIN,
		...(below >= anchor.top
			? { top: anchor.bottom + GAP }
			: { bottom: height - anchor.top + GAP })
	}
}
