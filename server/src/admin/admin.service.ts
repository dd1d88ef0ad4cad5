import { transact } from '../db/database'
import {
	findAccount,
	updateAccount
} from '../modules/accounts/accounts.repository'
import { deleteAccount } from '../modules/accounts/delete-account'
import { createInvitations } from '../modules/contacts/invitations.service'
import { createAreas } from '../modules/modules'
import type { Services } from '../services'
import { listUsers } from './admin.repository'
import { createBlobChores } from './blob-chores'

export function createAdmin(services: Services) {
	const { db, events, signIns } = services

	async function accountOf(email: string) {
		const account = await findAccount(db, email)
		if (!account) throw new Error(`${email} has no account.`)
		return account
	}

	return {
		blobs: createBlobChores(services),
		listUsers: async () => listUsers(db),
		invite: createInvitations(services).admit,

		/** The sign-ins stay on record, so that each device can be told why it is refused. */
		async suspend(email: string) {
			const { id } = await accountOf(email)
			await transact(db, async tx => {
				await updateAccount(tx, id, { suspended: true })
				await events.signInsChanged(tx, id)
			})
		},

		async restore(email: string) {
			const { id, suspended } = await accountOf(email)
			if (!suspended) throw new Error(`${email} is not suspended.`)
			await transact(db, async tx => {
				await updateAccount(tx, id, { suspended: false })
				await signIns.end(tx, id)
			})
		},

		async signOut(email: string) {
			const { id } = await accountOf(email)
			await transact(db, tx => signIns.end(tx, id))
		},

		async delete(email: string) {
			const { id } = await accountOf(email)
			await deleteAccount(services, createAreas(services), id)
		}
	}
}

export type Admin = ReturnType<typeof createAdmin>
