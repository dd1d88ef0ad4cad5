import type { Tone } from '../text/Text'

const PLAIN = 'web:hover:bg-edge/15'
const FILLED = 'bg-raised web:hover:bg-line'

export const BUTTON_LOOKS = {
	primary: {
		frame: 'bg-brand web:[--focus-offset:2px] web:hover:brightness-90',
		tone: 'white'
	},
	quiet: { frame: FILLED, tone: 'ink' },
	danger: { frame: FILLED, tone: 'danger' },
	link: { frame: PLAIN, tone: 'link' },
	plain: { frame: PLAIN, tone: 'soft' }
} satisfies Record<string, { frame: string; tone: Tone }>

export type ButtonVariant = keyof typeof BUTTON_LOOKS
