export type Scheme = 'dark' | 'light'

const always = (value: string) => ({ dark: value, light: value })

/** Every colour, in HSL. Tailwind turns them into CSS variables and class names. */
export const PALETTE = {
	canvas: { dark: '250 28% 10%', light: '250 39% 96%' },
	surface: { dark: '252 24% 15%', light: '0 0% 100%' },
	raised: { dark: '251 22% 21%', light: '250 39% 92%' },
	line: { dark: '250 18% 24%', light: '250 25% 88%' },
	edge: { dark: '250 14% 50%', light: '250 14% 56%' },
	ink: { dark: '250 100% 98%', light: '250 20% 15%' },
	soft: { dark: '250 16% 70%', light: '250 15% 40%' },
	brand: { dark: '260 80% 60%', light: '260 75% 55%' },
	link: { dark: '260 95% 79%', light: '260 70% 48%' },
	seal: { dark: '16 90% 64%', light: '16 85% 37%' },
	ok: { dark: '160 60% 55%', light: '162 85% 24%' },
	danger: { dark: '0 90% 72%', light: '0 72% 43%' },
	white: always('0 0% 100%'),
	scrim: always('250 30% 4%'),
	plum: always('290 50% 40%'),
	ocean: always('200 52% 37%'),
	pine: always('160 55% 30%'),
	clay: always('20 50% 40%'),
	rose: always('340 50% 43%'),
	denim: always('228 45% 48%')
}

export type Colour = keyof typeof PALETTE

/** From this width the app shows a rail, a list and a detail pane. */
export const WIDE_FROM = 900
