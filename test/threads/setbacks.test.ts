import { expect, it } from 'vitest'

import { plantKeys } from '../support/forgery'
import { setStage } from '../support/stage'
import {
	directThread,
	group,
	resetKeys,
	sendRaw,
	settle,
	threadOf
} from '../support/threads'

const { server, people } = await setStage()

it('removes a member who always writes just before the owner’s record arrives', async () => {
	const [ann, bob, mallory] = await people('Ann', 'Bob', 'Mallory')
	const id = await group(ann, [bob, mallory])
	let records = 0
	ann.wire.intercept = async (request, next) => {
		if (request.path.endsWith('/epochs') && ++records < 5)
			await Promise.allSettled([
				sendRaw(mallory, id, { type: 'text', text: 'Spam' })
			])
		return next()
	}
	await ann.session.threads.removeMember(id, mallory.me.id)
	await settle(ann, bob)
	expect(threadOf(bob, id).chain).toMatchObject([
		{ removed: [] },
		{ removed: [mallory.me.id], after: 1 }
	])
})

it('asks about a retired key that a restored backup brings back', async () => {
	const [ann, old] = await people('Ann', 'Bob')
	const before = old.me
	const id = await directThread(ann, old)
	await ann.session.pins.accept((await resetKeys(server, old)).me)
	await plantKeys(server, before)

	await ann.session.threads.say(id, 'Hello')
	await expect.poll(() => threadOf(ann, id).changedKeys).toEqual([before])
	await ann.session.threads.acceptKeys(threadOf(ann, id))
	await ann.drained()
	expect(threadOf(ann, id).last.number).toBe(1)
})
