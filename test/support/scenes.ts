import sharp from 'sharp'

import { DETECTION_SIZE } from '@/libs/scan/detect/detect-page'
import {
	type Point,
	type Quad,
	homography,
	mapQuad,
	project,
	rectQuad
} from '@/libs/scan/geometry'

/** Scenes are layers of SVG on a canvas of this size. */
export const SCENE = { width: 600, height: 800 }

type Pair = [number, number]
/** A colour, then left, top, width and height in hundredths of a sheet. */
type Mark = [string, number, number, number, number]

export const quadOf = (...corners: [Pair, Pair, Pair, Pair]) =>
	mapQuad(rectQuad(SCENE), (_, i) => ({
		x: corners[i]![0],
		y: corners[i]![1]
	}))

const polygon = (points: readonly Point[], fill: string) =>
	`<polygon points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="${fill}"/>`

const repeat = <Item>(count: number, make: (index: number) => Item) =>
	Array.from({ length: count }, (_, index) => make(index))

/** From 0 to 1, scattered but the same on every run. */
const scatter = (seed: number) =>
	Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1

export const desk = (colour: string) => polygon(rectQuad(SCENE), colour)

export const planks = () =>
	repeat(
		8,
		i =>
			`<rect x="${i * 76}" width="76" height="800" stroke="#321" stroke-width="4" fill="hsl(28, 45%, ${30 + 25 * scatter(i + 1)}%)"/>`
	).join('')

export const granite = () =>
	desk('#888') +
	repeat(
		5000,
		i =>
			`<circle cx="${600 * scatter(i)}" cy="${800 * scatter(i + 0.3)}" r="${2 + 7 * scatter(i + 0.5)}" fill="hsl(30, 8%, ${15 + 70 * scatter(i + 0.7)}%)"/>`
	).join('')

export const shadow = () =>
	'<filter id="soft"><feGaussianBlur stdDeviation="5"/></filter><path d="M-50 420L330 380L400 900H-50Z" opacity="0.45" filter="url(#soft)"/>'

export const thumb = (x: number, y: number) =>
	`<path d="M-20 ${y + 90}L${x} ${y}" stroke="#c89070" stroke-width="80" stroke-linecap="round"/>`

/** Lines of words between two heights on a sheet. */
export const words = (top = 10, bottom = 90, colour = '#333') =>
	repeat(Math.floor((bottom - top) / 3), row =>
		repeat(8, (word): Mark => [
			colour,
			10 + 10 * word,
			top + 3 * row,
			4 + 5 * scatter(row * 8 + word),
			0.8
		])
	).flat()

export const table = (top: number, bottom: number) => [
	...repeat(6, (row): Mark => [
		'#111',
		10,
		top + (row * (bottom - top)) / 5,
		81,
		0.7
	]),
	...repeat(5, (column): Mark => [
		'#111',
		10 + 20 * column,
		top,
		1,
		bottom - top
	])
]

export function sheet(quad: Quad, marks = words(), paper = '#e4e4e6') {
	const toScene = homography(quad)
	const draw = ([colour, left, top, width, height]: Mark) =>
		polygon(
			mapQuad(rectQuad({ width, height }), ({ x, y }) =>
				project(toScene, { x: (left + x) / 100, y: (top + y) / 100 })
			),
			colour
		)
	return polygon(quad, paper) + marks.map(draw).join('')
}

/** The layers exactly as drawn, at the detector's size. */
export async function screenshot(...layers: string[]) {
	const svg = `<svg width="${SCENE.width}" height="${SCENE.height}">${layers.join('')}</svg>`
	const { data, info } = await sharp(Buffer.from(svg))
		.resize({ height: DETECTION_SIZE })
		.ensureAlpha()
		.raw()
		.toBuffer({ resolveWithObject: true })
	return {
		data: new Uint8ClampedArray(data),
		width: info.width,
		height: info.height
	}
}

/** The layers under uneven light, with a sensor's noise. */
export async function photo(...layers: string[]) {
	const { data, width, height } = await screenshot(...layers)
	const lit = data.map((value, at) => {
		if (at % 4 === 3) return value
		const [x, y] = [(at / 4) % width, at / 4 / width]
		return (
			value * (1 - 0.2 * Math.hypot(x / width - 0.3, y / height - 0.2)) +
			4 * (scatter(at) - 0.5)
		)
	})
	return { data: lit, width, height }
}
