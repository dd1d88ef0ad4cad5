import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

import { useDialogs } from './useDialogs'

/** Asks before a form with unsent input is left. Call the result once the input is safe. */
export function useLeaveGuard(hasInput: boolean, title: string) {
	const navigation = useNavigation()
	const { confirm } = useDialogs()
	const released = useRef(false)

	usePreventRemove(hasInput, async ({ data }) => {
		if (
			released.current ||
			(await confirm({
				title,
				action: 'Discard',
				cancel: 'Keep editing',
				danger: true
			}))
		)
			navigation.dispatch(data.action)
	})

	return () => {
		released.current = true
	}
}
