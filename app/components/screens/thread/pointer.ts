import { Platform } from 'react-native'

/** A desktop browser, which has a keyboard and no swipes. */
export const hasMouse =
	Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches
