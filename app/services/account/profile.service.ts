import { type AccountOptions, type Profile, routes } from '@waxfold/protocol'

import { profileSlice } from '@/store/profile/profile.slice'
import { coalesce } from '@/utils/coalesce'
import { createEmitter } from '@/utils/emitter'

import type { Core } from '../session/core.service'

export function createProfile({ api, realtime, store, sync }: Core) {
	const changes = createEmitter<Profile>()

	function keep(profile: Profile) {
		store.dispatch(profileSlice.actions.received(profile))
		changes.emit(profile)
	}

	const reload = coalesce(async () =>
		keep(await api.call(routes.getProfile, {}))
	)

	sync.add({ catchUp: reload })
	realtime.on('account.changed', () => sync.inBackground(reload()))

	return {
		reload,
		onChange: changes.subscribe,
		setOptions: async (body: Partial<AccountOptions>) =>
			keep(await api.call(routes.setOptions, { body })),

		async cancelPasswordReset() {
			await api.call(routes.cancelPasswordReset, {})
			await reload()
		}
	}
}
