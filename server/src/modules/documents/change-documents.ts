import { type Transaction, transact } from '../../db/database'
import type { Services } from '../../services'

export const tellOfChanges = (
	{ events }: Services,
	tx: Transaction,
	userIds: string[]
) =>
	tx.afterCommit(
		() =>
			userIds.length &&
			events.publish(userIds, { type: 'documents.changed' })
	)

/** One transaction. The users that `work` returns are told once it has committed. */
export const changeDocuments = (
	services: Services,
	work: (tx: Transaction) => Promise<string[]>
) =>
	transact(services.db, async tx =>
		tellOfChanges(services, tx, await work(tx))
	)
