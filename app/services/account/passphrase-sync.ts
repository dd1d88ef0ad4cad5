import { routes } from '@waxfold/protocol'

import type { Session } from '../session/session.service'
import type { Gate } from './gate.service'

/** Lets a passphrase that was changed elsewhere open this device's lock, and notices a change that has come undone. */
export function followPassphrase(
	{ device }: Gate,
	{ api, profile, sync }: Session
) {
	const known = () => device.get().sealed_secrets?.revision ?? 0

	async function reload() {
		const seen = known()
		const sealed_secrets = await api.call(routes.getKeys, {})
		if (sealed_secrets.revision < seen) throw sync.diverged()
		if (sealed_secrets.revision > known())
			await device.update({ sealed_secrets })
	}

	profile.onChange(({ keys_revision }) => {
		if (keys_revision !== known()) sync.inBackground(reload())
	})

	sync.add({
		async startAfresh() {
			const own = device.get().sealed_secrets
			const { revision } = await api.call(routes.getKeys, {})
			if (!own || revision >= own.revision) return []
			// The lock keeps the newer passphrase, because the earlier one may be lost.
			await device.update({ sealed_secrets: { ...own, revision } })
			return [
				'Signing in needs your earlier passphrase again. Change it in Settings before you sign out.'
			]
		}
	})
}
