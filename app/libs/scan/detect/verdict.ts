import { type Quad, distance } from '../geometry'
import type { Candidate } from './candidates'
import {
	A_LETTER,
	A_LINE,
	type Crop,
	EDGE_SHADOW,
	cropTo,
	printWithin
} from './crop'
import type { Scene } from './cues'
import { offFrame, pointAt, sidesOf } from './line'
import { PATCH_SIZE, sumOf } from './patches'
import { hasExtension, hasRival, looksLikePage } from './rivals'

/** In pixels: something this far from the middle is not what the photo is of. */
const POOR_AIM = 24
/** A ratio of brightness. */
const PLAINLY_LIGHTER = 1.05
/** Darker, as a share of the brightness, than the shadow under a sheet's edge. */
const BOLD_INK = 0.3
/** On the scale of the `lighter` cue. */
const HARDLY_LIGHTER = 0.4
const JUST_BEYOND = EDGE_SHADOW + 1
const SLICED_LETTERS = 2

const isAimedAt = ({ depth }: Crop, { width, height }: Scene) =>
	depth({ x: width / 2, y: height / 2 }) > -POOR_AIM

/** A dark shape amid print on a lighter ground is a picture on a page, not a card on a desk. */
function isPicture({ kept, lost }: Crop) {
	const light = sumOf(kept, 'light') / kept.length
	const lighter = lost.filter(patch => patch.light > PLAINLY_LIGHTER * light)
	return lighter.length > lost.length / 2 && sumOf(lighter, 'marked') > A_LINE
}

/** Pulling a corner back into the frame takes a sliver off the page. */
const losesSliver = ({ lost }: Crop, { quad }: Candidate, scene: Scene) =>
	quad.some(corner => offFrame(corner, scene) > PATCH_SIZE) &&
	printWithin(quad, lost) > A_LETTER

/** Bold print lies just beyond a side, on a ground as light as the page: the side may be a crease. */
const slicesPrint = ({ quad }: Crop, scene: Scene) =>
	sidesOf(quad).some((side, i) => {
		const length = distance(side, quad[(i + 1) % 4]!)
		let sliced = 0
		for (let along = 0; along < length; along += PATCH_SIZE) {
			const spot = pointAt(side, along)
			const beyond = {
				x: spot.x + JUST_BEYOND * side.dy,
				y: spot.y - JUST_BEYOND * side.dx
			}
			const { ink, marked } = scene.patches.at(beyond.x, beyond.y)
			if (ink < BOLD_INK || offFrame(beyond, scene) > 0) continue
			if (scene.cuesAt(side, spot).lighter < HARDLY_LIGHTER)
				sliced += marked
		}
		return sliced > SLICED_LETTERS * A_LETTER
	})

/** Whether the photo can be cut to `quad`, which came from the best candidate, without asking. */
export function isSafeCrop(
	quad: Quad,
	best: Candidate,
	others: Candidate[],
	scene: Scene
) {
	if (!looksLikePage(best, scene) || hasExtension(best)) return false
	const crop = cropTo(quad, scene.patches.all)
	return (
		isAimedAt(crop, scene) &&
		!isPicture(crop) &&
		!losesSliver(crop, best, scene) &&
		!slicesPrint(crop, scene) &&
		!hasRival(crop, best, others, scene)
	)
}
