import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { type PropsWithChildren, createContext, useMemo } from 'react'
import { useColorScheme, useWindowDimensions } from 'react-native'

import {
	type Colour,
	PALETTE,
	type Scheme,
	WIDE_FROM
} from '@/config/theme.config'

const FONTS = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold }

const coloursOf = (scheme: Scheme) =>
	Object.fromEntries(
		Object.entries(PALETTE).map(([name, values]) => [
			name,
			`hsl(${values[scheme].replace(/ /g, ', ')})`
		])
	) as Record<Colour, string>

export const ColoursContext = createContext(coloursOf('light'))
export const WideContext = createContext(false)

export function ThemeProvider({ children }: PropsWithChildren) {
	const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
	const colours = useMemo(() => coloursOf(scheme), [scheme])
	const { width } = useWindowDimensions()
	const [fontsLoaded, fontError] = useFonts(FONTS)

	return (
		<ColoursContext value={colours}>
			<WideContext value={width >= WIDE_FROM}>
				<StatusBar />
				{(fontsLoaded || fontError) && children}
			</WideContext>
		</ColoursContext>
	)
}
