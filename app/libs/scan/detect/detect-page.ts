import {
	type Quad,
	type Size,
	clamp,
	isConvex,
	mapQuad,
	rectQuad
} from '../geometry'
import { findBoundPage } from './binding'
import { rankCandidates } from './candidates'
import { findCorners } from './corners'
import { createScene } from './cues'
import { findEdgePoints } from './edges'
import { findLines } from './hough'
import { sidesOf } from './line'
import { readPatches } from './patches'
import type { Pixels } from './pixels.interface'
import { refine } from './refine'
import { readRim } from './rim'
import { keepStrokes } from './strokes'
import { wipePrint } from './surface'
import { traceBothWays, traceFrame } from './trace'
import { isSafeCrop } from './verdict'

export type { Pixels }

/** The long side, in pixels, to which a photo is shrunk. Every stage's lengths are set for it. */
export const DETECTION_SIZE = 320

export interface Detection {
	/** The best guess, whatever the verdict, in fractions of the width and height. */
	corners: Quad
	/** Only `sure` is safe to crop unasked. `whole` is a screenshot or a finished scan. */
	verdict: 'sure' | 'unsure' | 'whole'
}

const WHOLE = rectQuad({ width: 1, height: 1 })
/** In pixels. Anything narrower is an icon or a long screenshot, not a camera's picture. */
const NARROWEST_PHOTO = 48
/** The sine of half a degree. A hand-held camera is hardly ever this level. */
const LEVEL = 0.009
const LINES_BETWEEN_PAUSES = 16

const withinFrame = (quad: Quad, { width, height }: Size) =>
	mapQuad(quad, ({ x, y }) => ({
		x: clamp(x, 0, width),
		y: clamp(y, 0, height)
	}))

/** In fractions, and starting with the side that runs most nearly left to right. */
function asCorners(quad: Quad, { width, height }: Size) {
	const rightward = sidesOf(quad).map(side => side.dx)
	const top = rightward.indexOf(Math.max(...rightward))
	return mapQuad(quad, (_, i) => {
		const { x, y } = quad[(top + i) % 4]!
		return { x: x / width, y: y / height }
	})
}

type Pause = () => Promise<void>

/** Straight lines first, then the four that most look like the outline of paper. */
async function findPage(pixels: Pixels, pause?: Pause) {
	async function stage<Result>(result: Result) {
		await pause?.()
		return result
	}

	const surface = await stage(wipePrint(pixels))
	const patches = await stage(readPatches(surface))
	const crests = await stage(findEdgePoints(surface))
	const edges = await stage(keepStrokes(crests, surface))
	const lines = await stage(findLines(edges, surface))

	const scene = createScene(surface, edges, patches)
	const traces = traceFrame(scene)
	for (let i = 0; i < lines.length; i += LINES_BETWEEN_PAUSES) {
		const batch = lines.slice(i, i + LINES_BETWEEN_PAUSES)
		traces.push(
			...(await stage(batch.flatMap(line => traceBothWays(scene, line))))
		)
	}
	const corners = await stage(findCorners(traces, scene))
	const candidates = await stage(rankCandidates(corners, scene))
	const [best, ...others] = candidates
	if (!best) return

	const outline = withinFrame(refine(best, scene), scene)
	const boundPage = findBoundPage(outline, best.sides, patches)
	const quad = boundPage ?? outline
	if (!isConvex(quad)) return
	// Leaving out a facing page is the user's choice.
	return { quad, isSure: !boundPage && isSafeCrop(quad, best, others, scene) }
}

const isLevel = (quad: Quad) =>
	sidesOf(quad).every(({ dx, dy }) => Math.abs(dx * dy) < LEVEL)

/** Finds the page in a photo of `DETECTION_SIZE`. `pause` is awaited between stages, to let the screen draw. */
export async function detectPage(
	pixels: Pixels,
	pause?: Pause
): Promise<Detection> {
	const whole: Detection = { corners: WHOLE, verdict: 'whole' }
	if (Math.min(pixels.width, pixels.height) < NARROWEST_PHOTO) return whole
	const rim = readRim(pixels)
	if (rim === 'artificial') return whole

	const page = await findPage(pixels, pause)
	if (rim === 'black' && (!page || isLevel(page.quad))) return whole
	return {
		corners: page ? asCorners(page.quad, pixels) : WHOLE,
		verdict: page?.isSure ? 'sure' : 'unsure'
	}
}
