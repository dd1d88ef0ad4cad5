import { init } from '@paralleldrive/cuid2'

import type { CryptoService } from '@/libs/e2ee/crypto.service'
import {
	type OutboxItem,
	type OutboxKind,
	outboxSlice
} from '@/store/outbox/outbox.slice'
import type { AppStore } from '@/store/store'

import type { Cache } from '../cache/cache.service'

const PREFIX = 'outbox/'
const { added, replaced, removed } = outboxSlice.actions

export interface NewItem<Payload> {
	payload: Payload
	lanes: string[]
}

/** The queued items. Each change is on disk before the store shows it. */
export async function openLedger(
	crypto: CryptoService,
	cache: Cache,
	store: AppStore
) {
	const newClientId = init({
		random: () =>
			new DataView(crypto.random(4).buffer).getUint32(0) / 2 ** 32
	})
	const stored = [...(await cache.readAll<OutboxItem>(PREFIX)).values()].sort(
		(a, b) => a.order - b.order
	)
	let order = stored.at(-1)?.order ?? 0
	store.dispatch(added(stored))

	const items = () => store.getState().outbox.items
	const find = (clientId: string) =>
		items().find(item => item.client_id === clientId)

	return {
		items,
		find,

		async add<Payload>(
			kind: OutboxKind<Payload>,
			entries: NewItem<Payload>[]
		) {
			const fresh = entries.map((entry): OutboxItem<Payload> => ({
				...entry,
				client_id: newClientId(),
				order: ++order,
				kind: kind.name,
				created_at: new Date().toISOString(),
				state: 'pending'
			}))
			await cache.write(
				Object.fromEntries(
					fresh.map(item => [PREFIX + item.client_id, item])
				)
			)
			store.dispatch(added(fresh))
			return fresh
		},

		async change(clientId: string, change: Partial<OutboxItem>) {
			const item = find(clientId)
			if (!item) return
			const next = { ...item, ...change }
			await cache.write({ [PREFIX + clientId]: next })
			store.dispatch(replaced(next))
		},

		async remove(clientId: string) {
			await cache.write({ [PREFIX + clientId]: null })
			store.dispatch(removed(clientId))
		}
	}
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>
