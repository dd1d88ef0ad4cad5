import { epochRecordSchema, routes } from '@waxfold/protocol'
import { expect, it } from 'vitest'

import { fromBase64, toBase64, toJsonBytes, toUtf8 } from '@/libs/bytes'
import { claimsOf, seal, sign, unwrapKey } from '@/libs/e2ee/envelope'
import { parseRecord } from '@/libs/e2ee/integrity'

import { ciphers, forgeEpoch, newClientId } from '../support/forgery'
import { setStage } from '../support/stage'
import {
	directThread,
	group,
	say,
	settle,
	textsOf,
	threadOf
} from '../support/threads'

const { people } = await setStage()

/** Mallory, whose app is changed, has put two people in a group. The server is honest. */
async function mallorysGroup() {
	const [mallory, ann, bob] = await people('Mallory', 'Ann', 'Bob')
	const id = await group(mallory, [ann, bob], 'Prizes')
	return { mallory, ann, bob, id, epoch: threadOf(mallory, id).chain[0] }
}

/** Posts the next epoch with the fields that `change` returns for its record. */
async function postEpoch({ session: { api, identity } }, before, change) {
	const { payload } = claimsOf(fromBase64(await forgeEpoch(identity, before)))
	const record = parseRecord(epochRecordSchema, payload)
	const signed = await sign(
		ciphers,
		identity,
		['epoch', record.thread_id, record.number],
		toJsonBytes({ ...record, ...(await change(record)) })
	)
	await api.call(routes.postEpoch, {
		params: { id: record.thread_id },
		body: { record: toBase64(signed) }
	})
}

async function expectCatchUp(ann, bob) {
	const id = await directThread(bob, ann)
	ann.wire.setOnline(false)
	await say(bob, id, 'Still there?')
	ann.wire.setOnline(true)
	await settle(ann)
	expect(ann.state.sync.problem).toBeNull()
	expect(await textsOf(ann, id)).toEqual(['Still there?'])
}

it.each([
	['name', () => ({ name: 'AB==' })],
	[
		'wrapped keys',
		({ members }) => ({
			members: members.map(one => ({ ...one, wrapped_key: 'AB==' }))
		})
	]
])(
	'stray bits in the base64 of an epoch’s %s stop nobody',
	async (_, change) => {
		const { mallory, ann, bob, epoch } = await mallorysGroup()
		await Promise.allSettled([postEpoch(mallory, epoch, change)])
		await expectCatchUp(ann, bob)
	}
)

it('a body nested too deeply to store stops nobody', async () => {
	const { mallory, ann, bob, id, epoch } = await mallorysGroup()
	const { api, identity, me } = mallory.session
	const client_id = newClientId()
	const context = ['message', id, epoch.hash, me.id, client_id, 0] as const
	const nest = '['.repeat(60_000) + ']'.repeat(60_000)
	const json = `{"seen":0,"body":{"type":"poll","options":${nest}}}`
	const sealed = await seal(
		ciphers,
		await ciphers.aesKey(fromBase64(epoch.key)),
		context,
		await sign(ciphers, identity, context, toUtf8(json))
	)
	await api.call(routes.sendMessage, {
		params: { id },
		body: {
			client_id,
			key_epoch: 1,
			silent: false,
			iv: toBase64(sealed.subarray(0, 12)),
			ciphertext: toBase64(sealed.subarray(12))
		}
	})
	await expectCatchUp(ann, bob)
})

it('a name too long to seal again does not silence the group', async () => {
	const { mallory, ann, bob, id, epoch } = await mallorysGroup()
	await postEpoch(mallory, epoch, async ({ members: [own] }) => {
		const key = await unwrapKey(
			ciphers,
			mallory.session.identity,
			['thread-key', id, 2],
			fromBase64(own.wrapped_key)
		)
		const name = await seal(
			ciphers,
			await ciphers.aesKey(key),
			['thread-name', id, 2],
			// Each is read as U+FFFD, which takes three bytes.
			new Uint8Array(900).fill(0xff)
		)
		return { name: toBase64(name) }
	})
	await mallory.session.threads.leave(id)
	await settle(mallory, ann)
	await say(ann, id, 'Who was that?')
	await settle(bob)
	expect(await textsOf(bob, id)).toEqual(['Who was that?'])
	expect(threadOf(bob, id).title).toBe('Prizes')
})
