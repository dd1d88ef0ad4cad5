import { createHash } from 'node:crypto'

import { transact } from '../db/database'
import {
	findAccount,
	updateAccount
} from '../modules/accounts/accounts.repository'
import { deleteAccount } from '../modules/accounts/delete-account'
import { createInvitations } from '../modules/contacts/invitations.service'
import { createAreas } from '../modules/modules'
import type { Services } from '../services'
import { blobsInUse, isInUse, listUsers } from './admin.repository'

export function createAdmin(services: Services) {
	const { blobs, db, events, signIns } = services

	async function accountOf(email: string) {
		const account = await findAccount(db, email)
		if (!account) throw new Error(`${email} has no account.`)
		return account
	}

	async function faultOf(key: string, sha256: string | null) {
		const blob = await blobs.read(key)
		// Its owner may have deleted it since it was listed.
		if (!blob) return (await isInUse(db, key)) ? 'missing' : null
		const hash = createHash('sha256')
		for await (const chunk of blob.stream) hash.update(chunk as Buffer)
		return hash.digest('hex') === sha256 ? null : 'damaged'
	}

	return {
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
		},

		async *verifyBlobs() {
			for await (const { key, sha256, email } of blobsInUse(db))
				yield { key, email, fault: await faultOf(key, sha256) }
		}
	}
}

export type Admin = ReturnType<typeof createAdmin>
