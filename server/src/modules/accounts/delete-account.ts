import { transact } from '../../db/database'
import type { Services } from '../../services'
import type { ServerModule } from '../module.interface'
import { deleteAccountRow, lockForDeletion } from './accounts.repository'

export const deleteAccount = (
	{ db, signIns, storage }: Services,
	areas: ServerModule[],
	userId: string
) =>
	transact(db, async tx => {
		await lockForDeletion(tx, userId)
		await signIns.end(tx, userId)
		for (const area of areas) await area.beforeAccountDeleted?.(tx, userId)
		await storage.releaseAllOf(tx, userId)
		await deleteAccountRow(tx, userId)
	})
