import { type PointerEvent, memo, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { COLUMN } from '@/components/layout/FormScreen'
import { useSession } from '@/hooks/useSession'

import { clamp } from '@/libs/scan/geometry'

import { PageRow } from './PageRow'
import type { PageListProps, PageRowProps } from './page-list.interface'

/** In rows. */
interface Drag {
	from: number
	at: number
}

interface DraggableRowProps extends PageRowProps {
	shift: number
	state: 'held' | 'yielding' | 'still'
	onDrag: (drag: Drag | null) => void
}

const ROW_HEIGHT = 93
/** Only rows this near to the scroll position are drawn. */
const NEARBY_ROWS = 32

const LOOKS = {
	held: 'z-10 select-none drop-shadow-xl',
	yielding: 'select-none motion-safe:transition-transform',
	still: 'select-none'
}

function shiftOf(index: number, { from, at }: Drag) {
	if (index === from) return at - from
	if (index > from) return index <= Math.round(at) ? -1 : 0
	return index >= Math.round(at) ? 1 : 0
}

const DraggableRow = memo(function DraggableRow({
	shift,
	state,
	onDrag,
	...row
}: DraggableRowProps) {
	const { scan } = useSession()
	const frame = useRef<HTMLDivElement>(null)
	const from = row.index

	const grip = {
		onPointerDown({ button, currentTarget, pointerId }: PointerEvent) {
			if (button) return
			currentTarget.setPointerCapture(pointerId)
			onDrag({ from, at: from })
		},
		onPointerMove({ clientY }: PointerEvent) {
			const list = frame.current?.parentElement
			if (state !== 'held' || !list) return
			const { top, height } = list.getBoundingClientRect()
			const count = list.childElementCount
			const at = ((clientY - top) / height) * count - 0.5
			onDrag({ from, at: clamp(at, 0, count - 1) })
			frame.current?.scrollIntoView({ block: 'nearest' })
		},
		onPointerUp() {
			if (state === 'held')
				scan.move(row.page.id, Math.round(from + shift))
			onDrag(null)
		},
		onPointerCancel: () => onDrag(null)
	}

	return (
		<div
			ref={frame}
			className={LOOKS[state]}
			style={{ transform: `translateY(${100 * shift}%)` }}
		>
			<PageRow {...row} grip={grip as object} />
		</div>
	)
})

/** In a browser, the phones' reorderable list takes no touch, and misses a drop exactly on a slot. */
export function PageList({ pages, target, header, footer }: PageListProps) {
	const [drag, setDrag] = useState<Drag | null>(null)
	const [scrolled, setScrolled] = useState(0)
	const isDrawn = (index: number) =>
		Math.abs(index - scrolled) <= NEARBY_ROWS || index === drag?.from

	return (
		<ScrollView
			scrollEventThrottle={100}
			onScroll={({ nativeEvent }) =>
				setScrolled(
					Math.round(nativeEvent.contentOffset.y / ROW_HEIGHT)
				)
			}
		>
			<View className={COLUMN}>
				{header}
				<View>
					{pages.map((page, index) =>
						isDrawn(index) ? (
							<DraggableRow
								key={page.id}
								page={page}
								index={index}
								last={index === pages.length - 1}
								target={target}
								shift={drag ? shiftOf(index, drag) : 0}
								state={
									drag
										? drag.from === index
											? 'held'
											: 'yielding'
										: 'still'
								}
								onDrag={setDrag}
							/>
						) : (
							<div key={page.id} style={{ height: ROW_HEIGHT }} />
						)
					)}
				</View>
				{footer}
			</View>
		</ScrollView>
	)
}
