import { routes } from '@waxfold/protocol'

import { optionsJob } from '@/store/threads/thread-jobs'

import { hasCode } from '../api/error.api'
import type { Contacts } from '../contacts/contacts.service'
import type { Core } from '../session/core.service'
import type { Membership } from './membership.service'
import type { ThreadSync } from './thread-sync.service'

/** Muting, and the answer to a request. Both hold on all of the user's devices. */
export function createThreadOptions(
	{ api, outbox }: Core,
	contacts: Contacts,
	threads: ThreadSync,
	membership: Membership
) {
	outbox.define(optionsJob, {
		unlisted: true,
		async send({ payload: { thread_id: id, options } }) {
			await api
				.call(routes.setThreadOptions, {
					params: { id },
					body: options
				})
				.catch((error: unknown) => {
					if (!hasCode(error, 'not_member')) throw error
				})
			await threads.reload(id)
		}
	})

	async function queue(
		id: string,
		options: { muted: boolean } | { accepted: true }
	) {
		await outbox.add(optionsJob, {
			payload: { thread_id: id, options },
			lanes: [`thread-options:${id}`]
		})
	}

	return {
		mute: (id: string, muted: boolean) => queue(id, { muted }),

		/** Accepting a direct thread also makes its other person a contact. */
		async acceptRequest(id: string) {
			const { peer } = threads.get(id)
			await queue(id, { accepted: true })
			if (peer) await contacts.add(peer)
		},

		/** Blocks whoever asked, and leaves their group. */
		async blockRequest(id: string) {
			const { requester, peer } = threads.get(id)
			if (requester) await contacts.block(requester)
			if (!peer) await membership.leave(id)
		}
	}
}
