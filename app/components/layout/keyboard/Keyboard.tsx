import type { PropsWithChildren } from 'react'
import type { ScrollViewProps } from 'react-native'
import {
	KeyboardAvoidingView,
	KeyboardAwareScrollView,
	KeyboardStickyView
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

export { KeyboardProvider } from 'react-native-keyboard-controller'

/** Leaves room under the focused field for its error and the form's button. */
const CLEARANCE = 130

/** Fills its parent, less what the keyboard covers. */
export function AboveKeyboard({ children }: PropsWithChildren) {
	return (
		<KeyboardAvoidingView
			behavior='padding'
			automaticOffset
			style={{ flex: 1 }}
		>
			{children}
		</KeyboardAvoidingView>
	)
}

/** Keeps the focused field in sight. */
export function FormScroll(props: ScrollViewProps) {
	return (
		<KeyboardAwareScrollView
			bottomOffset={CLEARANCE}
			keyboardShouldPersistTaps='handled'
			{...props}
		/>
	)
}

/** Rides on top of the keyboard. */
export function OnKeyboard({ children }: PropsWithChildren) {
	const { bottom } = useSafeAreaInsets()
	return (
		<KeyboardStickyView offset={{ opened: bottom }}>
			{children}
		</KeyboardStickyView>
	)
}
