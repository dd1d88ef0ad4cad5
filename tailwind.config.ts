import nativewind from 'nativewind/preset'
import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'

import { PALETTE, type Scheme } from './app/config/theme.config'

const colours = Object.entries(PALETTE)
const variables = (scheme: Scheme) => ({
	':root': Object.fromEntries(
		colours.map(([name, values]) => [`--${name}`, values[scheme]])
	)
})
const geist = (face: string) => [`Geist_${face}`, 'system-ui', 'sans-serif']

export default {
	content: ['./app/{components,navigation,providers}/**/*.{ts,tsx}'],
	presets: [nativewind],
	// The variables follow the system. NativeWind's own "media" mode throws in development.
	darkMode: 'class',
	// Phones choose a weight by its font file, so each weight is a family.
	corePlugins: { fontWeight: false },
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(
				colours.map(([name]) => [name, `hsl(var(--${name}))`])
			)
		},
		fontFamily: {
			normal: geist('400Regular'),
			medium: geist('500Medium'),
			semibold: geist('600SemiBold')
		},
		fontSize: {
			xs: ['12px', '16px'],
			sm: ['13px', '18px'],
			base: ['15px', '21px'],
			lg: ['17px', '23px'],
			'2xl': ['28px', '34px']
		}
	},
	plugins: [
		plugin(({ addBase }) =>
			addBase({
				...variables('light'),
				'@media (prefers-color-scheme: dark)': variables('dark')
			})
		)
	]
} satisfies Config
