import { expect, it } from 'vitest'

import { signIn } from '../support/client'
import { setStage } from '../support/stage'

const { server, people } = await setStage()

const meet = (client, other) => client.session.contacts.find(other.me.email)

/** Resolves to a function that puts these columns of one row back as they are now. */
async function backUp(table, columns, key, id) {
	const [row] = await server.sql(
		`select ${columns} from ${table} where ${key} = $1`,
		[id]
	)
	const places = columns.map((_, index) => `$${index + 2}`)
	return () =>
		server.sql(
			`update ${table} set (${columns}) = (${places}) where ${key} = $1`,
			[id, ...Object.values(row)]
		)
}

const backUpPins = ({ me }) =>
	backUp('pin_lists', ['revision', 'sealed'], 'user_id', me.id)

it('says that a passphrase change has come undone, and keeps the lock usable', async () => {
	const [ann] = await people('Ann')
	const restore = await backUp(
		'users',
		['wrapped_private_key', 'kdf_salt', 'keys_revision'],
		'id',
		ann.me.id
	)
	await ann.account.changePassphrase(ann.login.password, 'the one I remember')
	await ann.session.sync.catchUp()
	expect(ann.state.sync.diverged).toBe(false)

	await restore()
	await ann.session.sync.catchUp()
	await ann.until(state => state.sync.diverged)
	expect(await ann.session.sync.goOn()).toEqual([
		expect.stringContaining('earlier passphrase')
	])
	expect(ann.state.sync.diverged).toBe(false)

	await ann.account.setLock(true)
	await ann.restart()
	await ann.account.unlock('the one I remember')
	await ann.session.sync.catchUp()
	expect(ann.state.sync.diverged).toBe(false)
})

it('does not write over a fork of the pin list before the user goes on', async () => {
	const [ann, bob, cy, di] = await people('Ann', 'Bob', 'Cy', 'Di')
	const restore = await backUpPins(ann)
	await meet(ann, bob)
	await restore()
	const tablet = await signIn(server, ann.login)
	await meet(tablet, cy)
	await tablet.stop()

	await ann.session.sync.catchUp()
	await expect(meet(ann, di)).rejects.toThrow('older data')
	await ann.session.sync.goOn()
	expect([bob.me, cy.me].map(ann.session.pins.trustOf)).toEqual([
		'accepted',
		'accepted'
	])
})

it('takes up a longer pin list at the revision that it already has', async () => {
	const [ann, bob, cy] = await people('Ann', 'Bob', 'Cy')
	const restore = await backUpPins(ann)
	await meet(ann, bob)
	ann.wire.setOnline(false)
	await restore()
	const tablet = await signIn(server, ann.login)
	await tablet.session.pins.meet([bob.me, cy.me])

	ann.wire.setOnline(true)
	await ann.session.sync.catchUp()
	expect(ann.session.pins.trustOf(cy.me)).toBe('accepted')
})
