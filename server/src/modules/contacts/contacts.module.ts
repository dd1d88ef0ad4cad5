import type { Transaction } from '../../db/database'
import type { Services } from '../../services'
import type { ServerModule } from '../module.interface'
import { clearVerifiedMarks, listedBy } from './contacts.repository'
import { contactRoutes } from './contacts.routes'
import { deleteExpiredInvitations } from './invitations.repository'

export function createContactsModule(services: Services): ServerModule {
	const { db, events } = services

	async function tellThoseWhoList(tx: Transaction, userId: string) {
		const owners = await listedBy(tx, userId)
		tx.afterCommit(() =>
			events.publish(owners, { type: 'contacts.changed' })
		)
	}

	return {
		routes: app => contactRoutes(app, services),
		sweeps: { 'expired invitations': () => deleteExpiredInvitations(db) },
		beforeAccountDeleted: tellThoseWhoList,

		async afterKeysReset(tx, userId) {
			await clearVerifiedMarks(tx, userId)
			await tellThoseWhoList(tx, userId)
		}
	}
}
