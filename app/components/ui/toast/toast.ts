import { AccessibilityInfo, Dimensions } from 'react-native'
import Toast from 'react-native-toast-message'

import { WIDE_FROM } from '@/config/theme.config'
import { describeError } from '@/services/api/error.api'

export interface ToastContent {
	message: string
	/** Makes it a notice from someone else, which on a phone comes from the top. */
	detail?: string
	/** What it tells of, for `toast.withdraw`. */
	subject?: string
	action?: { label: string; onPress: () => unknown }
	isError?: boolean
}

const BRIEF_MS = 4000
const LONG_MS = 8000

let shown: ToastContent | undefined

function show(content: ToastContent) {
	shown = content
	const isNarrow = Dimensions.get('window').width < WIDE_FROM
	AccessibilityInfo.announceForAccessibility(content.message)
	Toast.show({
		props: content,
		position: content.detail && isNarrow ? 'top' : 'bottom',
		visibilityTime: content.action || content.isError ? LONG_MS : BRIEF_MS
	})
}

export const toast = {
	show: (message: string, more?: Omit<ToastContent, 'message' | 'isError'>) =>
		show({ message, ...more }),

	withdraw(subject: string) {
		if (shown?.subject === subject) Toast.hide()
	},

	/** Takes the words to show, or whatever was thrown. */
	error: (error: unknown) =>
		show({
			message: typeof error === 'string' ? error : describeError(error),
			isError: true
		})
}
