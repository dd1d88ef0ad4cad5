// A browser makes room for its keyboard, and scrolls to the focused field, by itself.
export {
	Fragment as AboveKeyboard,
	Fragment as KeyboardProvider,
	Fragment as OnKeyboard
} from 'react'
export { ScrollView as FormScroll } from 'react-native'
