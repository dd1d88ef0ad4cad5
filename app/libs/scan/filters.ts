import type { Pixels } from './detect/detect-page'

/**
 * How each filter treats a pixel once it is divided by the bare paper at its place: `black` and
 * below becomes black, `white` and above white, and `gamma` deepens what lies between.
 */
export const TONES = {
	colour: {
		grey: false,
		sharpen: 0.25,
		black: 0.08,
		white: 0.92,
		gamma: 1.6
	},
	grey: { grey: true, sharpen: 0.25, black: 0.1, white: 0.92, gamma: 1.7 },
	bw: { grey: true, sharpen: 0.4, black: 0.66, white: 0.86, gamma: 1 }
}

export type Filter = 'photo' | keyof typeof TONES
export type Tone = (typeof TONES)['colour']

export interface Cleaning extends Tone {
	/** The bare paper's colour across the page, as a small picture to stretch over it. */
	paper: Pixels
}
