const OWN = {
	tile: 'rounded-xl bg-scrim/20 web:hover:bg-scrim/30',
	text: 'white',
	detail: 'white',
	action: 'white'
} as const

const OTHERS = {
	tile: 'rounded-xl bg-raised web:hover:bg-line',
	text: 'ink',
	detail: 'soft',
	action: 'link'
} as const

/** The user's own cards lie on the brand colour. */
export const cardLook = (own: boolean) => (own ? OWN : OTHERS)
