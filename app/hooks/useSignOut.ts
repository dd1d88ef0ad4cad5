import { useAction } from './useAction'
import { useDialogs } from './useDialogs'
import { useServices } from './useServices'

/** Asks first. `loss` is a sentence on what only this device has. */
export function useSignOut(loss: string) {
	const { account } = useServices()
	const { confirm } = useDialogs()

	const [signOut, busy] = useAction(account.signOut)

	async function ask() {
		const confirmed = await confirm({
			title: 'Sign out?',
			message: `This erases Waxfold’s data from this device. ${loss}\n\nTo come back, you need your password and your passphrase.`,
			action: 'Sign out',
			danger: true
		})
		if (confirmed) signOut()
	}

	return [ask, busy] as const
}
