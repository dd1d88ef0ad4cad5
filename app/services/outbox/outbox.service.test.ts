import { expect, it, onTestFinished, vi } from 'vitest'

import { outboxKind } from '@/store/outbox/outbox.slice'
import { openStore } from '@/store/store'

import { openDeviceCache } from '../../../test/support/device-cache'
import { ApiError, OfflineError } from '../api/error.api'
import { createSync } from '../sync/sync.service'
import { openLedger } from './outbox-ledger'
import { OnHold } from './outbox.interface'
import { createOutbox } from './outbox.service'

const note = outboxKind('note')

/** `faults` maps a text to the errors that its next attempts throw. */
async function openOutbox({ disk, faults = {}, ...sender } = {}) {
	const device = await openDeviceCache(disk)
	const { store } = await openStore(device.storage)
	const sync = createSync(store)
	const outbox = createOutbox(
		await openLedger(device.crypto, device.cache, store),
		store,
		sync
	)
	const sent = []
	const tried = []
	outbox.define(note, {
		async send({ payload, client_id }) {
			tried.push(client_id)
			const fault = faults[payload]?.shift()
			if (fault) throw fault
			sent.push(payload)
		},
		...sender
	})
	outbox.start()
	onTestFinished(outbox.stop)
	const add = (lane, ...texts) =>
		outbox.add(note, ...texts.map(payload => ({ payload, lanes: [lane] })))
	return {
		...device,
		store,
		sync,
		outbox,
		sent,
		tried,
		add,
		items: () => note.select(store.getState())
	}
}

it.each([new OfflineError(), new ApiError(500), new ApiError(429)])(
	'keeps the order through %s',
	async fault => {
		const { add, sent, items } = await openOutbox({
			faults: { one: [fault] }
		})
		await Promise.all([add('a', 'one'), add('a', 'two')])
		await expect.poll(items).toEqual([])
		expect(sent).toEqual(['one', 'two'])
	}
)

it('sends an item under the same client_id after a restart', async () => {
	const first = await openOutbox({ faults: { one: [new OnHold()] } })
	const queued = await first.add('a', 'one', 'two')
	first.outbox.stop()
	const second = await openOutbox({ disk: first.disk })
	await second.add('a', 'three')
	await expect.poll(() => second.sent).toEqual(['one', 'two', 'three'])
	expect(second.tried.slice(0, 2)).toEqual(queued.map(item => item.client_id))
})

it('shows nothing as pending that did not reach the disk', async () => {
	const { add, records, items } = await openOutbox()
	vi.spyOn(records, 'write').mockRejectedValue(new Error('Full'))
	await expect(add('a', 'one')).rejects.toThrow('Free some storage')
	expect(items()).toEqual([])
})

it('keeps a refused item with its reason, sends the rest, and retries on request', async () => {
	const { add, outbox, sent, items } = await openOutbox({
		faults: {
			one: [new ApiError(403, { code: 'blocked', message: 'No.' })]
		}
	})
	const [refused] = await add('a', 'one', 'two')
	await expect
		.poll(items)
		.toMatchObject([{ payload: 'one', state: 'failed', error: 'No.' }])
	await outbox.retry(refused.client_id)
	await expect.poll(() => sent).toEqual(['two', 'one'])
})

it('holds a lane until it is woken, while other lanes pass', async () => {
	const { add, outbox, sent } = await openOutbox({
		faults: { one: [new OnHold()] }
	})
	await add('a', 'one', 'two')
	await add('b', 'aside')
	await expect.poll(() => sent).toEqual(['aside'])
	outbox.wake()
	await expect.poll(() => sent).toEqual(['aside', 'one', 'two'])
})

it('does not miss a wake that comes while the item is under way', async () => {
	const send = vi.fn().mockImplementationOnce(async () => {
		outbox.wake()
		throw new OnHold()
	})
	const { add, outbox, items } = await openOutbox({ send })
	await add('a', 'one')
	await expect.poll(items).toEqual([])
	expect(send).toHaveBeenCalledTimes(2)
})

it('sends nothing to a server that has gone back in time until the user goes on', async () => {
	const { add, sync, sent, tried } = await openOutbox()
	sync.diverged()
	await add('a', 'one')
	await sync.catchUp()
	expect(tried).toEqual([])
	await sync.goOn()
	await expect.poll(() => sent).toEqual(['one'])
})

it('aborts a discarded item, frees what it held and forgets it', async () => {
	const discard = vi.fn()
	const send = vi.fn(
		(_item, { signal }) =>
			new Promise((_, reject) => signal.addEventListener('abort', reject))
	)
	const { add, outbox, cache, items } = await openOutbox({ send, discard })
	const [item] = await add('a', 'one')
	await expect.poll(() => send.mock.calls).toHaveLength(1)
	await outbox.discard(item.client_id)
	expect(discard).toHaveBeenCalledExactlyOnceWith(item)
	expect([items(), await cache.names('outbox/')]).toEqual([[], []])
})

it('drops an unlisted item for the server’s refusal, but not for a proxy’s', async () => {
	const { add, sent, items, store } = await openOutbox({
		unlisted: true,
		faults: {
			block: [new ApiError(404, '404 page not found')],
			mute: [new ApiError(404, { code: 'not_found', message: 'Gone.' })]
		}
	})
	await add('a', 'block', 'mute')
	await expect.poll(items).toEqual([])
	expect(sent).toEqual(['block'])
	expect(store.getState().sync.problem).toBe('Gone.')
})
