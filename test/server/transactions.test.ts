import { expect, it, onTestFinished } from 'vitest'

import { transact } from '../../server/src/db/database'
import { startServer } from '../support/server'

it('commits both sides of a deadlock, and acts once after each', async () => {
	const server = await startServer()
	onTestFinished(server.stop)
	const attempts = []
	const committed = []

	const lockBoth = (first, second) =>
		transact(server.db, async tx => {
			tx.afterCommit(() => committed.push(first))
			await tx.execute(`select pg_advisory_xact_lock(${first})`)
			attempts.push(first)
			await expect.poll(() => attempts).toContain(second)
			await tx.execute(`select pg_advisory_xact_lock(${second})`)
		})

	await Promise.all([lockBoth(1, 2), lockBoth(2, 1)])
	expect(attempts).toHaveLength(3)
	expect(committed.sort()).toEqual([1, 2])
})
