import { type RefObject, useLayoutEffect } from 'react'
import { View, type ViewProps } from 'react-native'

const indexes = new WeakMap<Element, number>()
const byIndex = (a: Element, b: Element) =>
	(indexes.get(a) ?? 0) - (indexes.get(b) ?? 0)

/** Moves cells around the one with the focus, which would lose it by moving. */
function sortCells(list: Element) {
	const cells = Array.from(list.children).sort(byIndex)
	const focused = cells.findIndex(cell =>
		cell.contains(document.activeElement)
	)
	const pivot = focused < 0 ? cells.length >> 1 : focused
	cells.slice(pivot).reduce((before, cell) => {
		if (before.nextElementSibling !== cell) before.after(cell)
		return cell
	})
	cells.slice(0, pivot + 1).reduceRight((after, cell) => {
		if (after.previousElementSibling !== cell) after.before(cell)
		return cell
	})
}

/** A FlashList cell. The list reuses cells in any order, but Tab and screen readers follow the page's. */
export function OrderedCell({
	index,
	ref,
	...props
}: ViewProps & { index: number; ref: RefObject<View | null> }) {
	useLayoutEffect(() => {
		const cell: unknown = ref.current
		if (!(cell instanceof Element)) return
		indexes.set(cell, index)
		queueMicrotask(
			() => cell.parentElement && sortCells(cell.parentElement)
		)
	}, [index, ref])

	return <View ref={ref} {...props} />
}
