import type { Cues } from './cues'

/*
 * A candidate's score is the log of its odds of being the page. The weights come from a softmax
 * regression over the candidates of labelled photos, and are rounded.
 * To judge a change, compare `npm run bench -- pages` on photos that played no part in it.
 */

/** What a whole outline says, beyond its four sides. */
interface Shape {
	/** The share of the least visible side along which an edge runs. */
	weakestSide: number
	/** The distance of its middle from the photo's, in shares of the photo. */
	offCentre: number
	/** The cosine of its corners once perspective is undone: 0 for a rectangle. */
	skew: number
}

/** A side scores the mean of its spots. Any change of hue counts, since a shadow's edge has little. */
export const scoreSpot = (cues: Cues) =>
	3.7 * cues.edge +
	2.7 * cues.strength +
	1.6 * cues.lighter +
	0.5 * cues.cooler +
	1.6 * Math.abs(cues.cooler) +
	1.2 * cues.margin +
	1.8 * cues.paperOutside

/** Where paper leaves the photo, the frame is its side, and there is no edge or outside to see. */
export const scoreFrameSpot = (cues: Cues) =>
	3.2 * cues.margin + 1.6 * cues.paperInside

/** Paper's edge stops at its corner. One that runs on belongs to something larger. */
export const scoreOvershoot = (edge: number, strength: number) =>
	-0.9 * edge - 1.8 * strength

/** For the share of the photo's print that is left outside. The first line lost costs the most. */
export const scoreLostPrint = (share: number) => -10 * Math.sqrt(share)

export const scoreShape = (shape: Shape) =>
	2.7 * shape.weakestSide - 19 * shape.offCentre - 12 * shape.skew
