import { TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs'

import type { ZoomStep } from '@/platform/viewer/viewer.interface'

import { type Point, stage } from './stage'

const STOPS = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 2, 3, 4, 6, 8]
const KEYS: Record<string, ZoomStep> = {
	'+': 'in',
	'=': 'in',
	'-': 'out',
	'0': 'fit'
}
/** A mouse wheel's notch reports far more than a touchpad's pinch. */
const LARGEST_WHEEL_DELTA = 20

/** The zoom level, moved by keys, the wheel, a pinch and the app's buttons. */
export function createZoom(onChange: (origin?: Point) => void) {
	let level = 1

	function set(next: number, origin?: Point) {
		level = Math.min(Math.max(next, Math.min(...STOPS)), Math.max(...STOPS))
		onChange(origin)
	}

	function step(direction: ZoomStep) {
		if (direction === 'fit') return set(1)
		const next =
			direction === 'in'
				? STOPS.find(stop => stop > level)
				: STOPS.findLast(stop => stop < level)
		const centre: Point = [stage.clientWidth / 2, stage.clientHeight / 2]
		set(next ?? level, next === 1 ? undefined : centre)
	}

	window.addEventListener('keydown', event => {
		const direction = KEYS[event.key]
		if (!direction) return
		event.preventDefault()
		step(direction)
	})
	window.addEventListener(
		'wheel',
		event => {
			if (!event.ctrlKey && !event.metaKey) return
			event.preventDefault()
			const delta =
				Math.sign(event.deltaY) *
				Math.min(Math.abs(event.deltaY), LARGEST_WHEEL_DELTA)
			set(level * Math.exp(-delta / 100), [event.clientX, event.clientY])
		},
		{ passive: false }
	)
	const pan = (dx: number, dy: number) => stage.scrollBy(-dx, -dy)
	new TouchManager({
		container: window,
		signal: new AbortController().signal,
		onPanning: pan,
		onPinching(origin: Point, from: number, to: number, ...moved: Point) {
			set((level * to) / from, origin)
			pan(...moved)
		}
	})

	return { level: () => level, step }
}
