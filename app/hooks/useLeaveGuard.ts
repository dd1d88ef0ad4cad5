import { useNavigation, usePreventRemove } from '@react-navigation/native'

import { useDialogs } from './useDialogs'

/** Asks before a screen with unsent input is left. */
export function useLeaveGuard(hasUnsentInput: boolean, title: string) {
	const navigation = useNavigation()
	const { confirm } = useDialogs()

	usePreventRemove(hasUnsentInput, async ({ data }) => {
		const agreed = await confirm({
			title,
			action: 'Discard',
			cancel: 'Keep editing',
			danger: true
		})
		if (agreed) navigation.dispatch(data.action)
	})
}
