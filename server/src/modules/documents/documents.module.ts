import type { Transaction } from '../../db/database'
import type { Services } from '../../services'
import type { ServerModule } from '../module.interface'
import { changeDocuments, tellOfChanges } from './change-documents'
import { documentRoutes } from './documents.routes'
import {
	endExpiredShares,
	holdingsAround,
	recordHoldings
} from './shares.repository'
import { shareRoutes } from './shares.routes'

export function createDocumentsModule(services: Services): ServerModule {
	/** The rows go with a deleted account by themselves, and a key reset leaves them as they are. */
	async function tellOtherSides(tx: Transaction, userId: string) {
		const shared = (await holdingsAround(tx, [userId])).filter(
			({ shares }) => shares.length > 0
		)
		tellOfChanges(services, tx, await recordHoldings(tx, shared))
	}

	return {
		routes(app) {
			documentRoutes(app, services)
			shareRoutes(app, services)
		},
		sweeps: { shares: () => changeDocuments(services, endExpiredShares) },
		beforeAccountDeleted: tellOtherSides,
		afterKeysReset: tellOtherSides
	}
}
