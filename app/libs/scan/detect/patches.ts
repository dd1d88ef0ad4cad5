import { type Point, clamp } from '../geometry'
import { NEUTRAL, type Surface } from './surface'

/** A small square of the photo, by its centre. */
export interface Patch extends Point {
	light: number
	/** Warmth for its brightness, which a shadow leaves much as it was. */
	hue: number
	/** The darkest mark's share of the brightness. This and the next four run from 0 to 1. */
	ink: number
	/** How even it is once its print is wiped off. */
	smooth: number
	/** How surely it holds thin dark marks on an even ground. */
	marked: number
	/** How like the page's paper its colour is. */
	paper: number
	/** How surely those marks are print on paper, and not the grain of a desk. */
	print: number
	/** All the print in its row, from the frame's left side to its centre. */
	printToLeft: number
}

export interface Patches {
	all: Patch[]
	/** The nearest patch, also for a point beyond the frame. */
	at(x: number, y: number): Patch
}

export const PATCH_SIZE = 4
/** Added to a brightness before dividing by it, so that noise in the dark is not taken for contrast. */
export const BLACK_LEVEL = 16
/** Ramps over a patch's unevenness and over its ink, both as shares of its brightness. */
const SMOOTH = { none: 0.12, full: 0.04 }
const MARKED = { none: 0.05, full: 0.1 }
/** Print counts in full in a shadow, and not at all on a ground that is nothing like the paper. */
const ON_PAPER = { none: 0.1, full: 0.3 }
/** How far hue and log brightness stray over one sheet. */
const HUE_RANGE = 0.04
const SHADE_RANGE = 0.4
/** A blank patch's say in the paper's colour, against a printed one's. */
const BLANK_SAY = 0.03
/** People aim at their page: the say fades over this share of the photo from its middle. */
const AIM = 0.28

const ramp = (value: number, { none, full }: typeof SMOOTH) =>
	clamp((value - none) / (full - none), 0, 1)

export const sumOf = (patches: Patch[], key: keyof Patch) =>
	patches.reduce((sum, patch) => sum + patch[key], 0)

function readPatch(
	{ light, ink, warmth, width }: Surface,
	left: number,
	top: number
): Patch {
	let darkest = 255
	let lightest = 0
	let mark = 0
	let warmthSum = 0
	for (let y = top; y < top + PATCH_SIZE; y++)
		for (let i = y * width + left, end = i + PATCH_SIZE; i < end; i++) {
			const value = light[i]!
			if (value < darkest) darkest = value
			if (value > lightest) lightest = value
			if (ink[i]! > mark) mark = ink[i]!
			warmthSum += warmth[i]!
		}
	const level = lightest + BLACK_LEVEL
	const roughness = (lightest - darkest) / level
	const smooth = ramp(roughness, SMOOTH)
	return {
		x: left + PATCH_SIZE / 2,
		y: top + PATCH_SIZE / 2,
		light: level,
		hue: (warmthSum / PATCH_SIZE ** 2 - NEUTRAL) / level,
		ink: mark / level,
		smooth,
		marked: smooth * ramp(mark / level - roughness, MARKED),
		paper: 0,
		print: 0,
		printToLeft: 0
	}
}

/** To the nearest `step`. A tally is much quicker than a sort where there is no JIT. */
function weightedMedian(values: number[], weights: number[], step: number) {
	const tally = new Map<number, number>()
	let half = 0
	weights.forEach((weight, i) => {
		const bin = Math.round(values[i]! / step)
		tally.set(bin, (tally.get(bin) ?? 0) + weight)
		half += weight / 2
	})
	const bins = [...tally.keys()].sort((a, b) => a - b)
	return step * bins.find(bin => (half -= tally.get(bin)!) <= 0)!
}

/** Paper is not always white, or lit white. Its colour is whatever lies under the print. */
function paperColour(patches: Patch[], { width, height }: Surface) {
	const says = patches.map(({ x, y, light, smooth, marked }) => {
		const offCentre = Math.hypot(x / width - 0.5, y / height - 0.5) / AIM
		return (
			(marked + BLANK_SAY * smooth) *
			light *
			light *
			Math.exp(-offCentre * offCentre)
		)
	})
	return {
		light: weightedMedian(
			patches.map(({ light }) => light),
			says,
			1
		),
		hue: weightedMedian(
			patches.map(({ hue }) => hue),
			says,
			HUE_RANGE / 10
		)
	}
}

/** Where the photo looks like paper, and where like print. */
export function readPatches(surface: Surface): Patches {
	const columns = Math.floor(surface.width / PATCH_SIZE)
	const rows = Math.floor(surface.height / PATCH_SIZE)
	const all: Patch[] = []
	for (let row = 0; row < rows; row++)
		for (let column = 0; column < columns; column++)
			all.push(readPatch(surface, column * PATCH_SIZE, row * PATCH_SIZE))

	const paper = paperColour(all, surface)
	let printInRow = 0
	for (const patch of all) {
		const hue = (patch.hue - paper.hue) / HUE_RANGE
		const shade = Math.log(patch.light / paper.light) / SHADE_RANGE
		patch.paper = 1 / (1 + hue * hue + shade * shade)
		patch.print = patch.marked * ramp(patch.paper, ON_PAPER)
		if (patch.x < PATCH_SIZE) printInRow = 0
		patch.printToLeft = printInRow + patch.print / 2
		printInRow += patch.print
	}

	const nearest = (position: number, count: number) => {
		const index = (position / PATCH_SIZE) | 0
		return index < 0 ? 0 : index < count ? index : count - 1
	}
	return {
		all,
		at: (x, y) => all[nearest(y, rows) * columns + nearest(x, columns)]!
	}
}
