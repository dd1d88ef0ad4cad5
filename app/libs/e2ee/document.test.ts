import { CHUNK_BYTES, sealedSize } from '@waxfold/protocol'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { loginFor } from '../../../dev/logins'
import { ciphers as crypto, inventPerson } from '../../../test/support/forgery'
import { collect } from '../../../test/support/memory-storage'
import vector from '../../../test/vectors/document.json'
import envelope from '../../../test/vectors/envelope.json'
import { fromBase64, joinBytes, sourceOf, toHex, toUtf8 } from '../bytes'
import { openChunks, sealBlob, sourceOfChunks } from './blob'
import {
	isDeletion,
	openGrant,
	openHolderList,
	openManifest,
	sealDocument,
	signDeletion
} from './document'
import { strongest } from './holders'
import { loadIdentity } from './identity'
import { IntegrityError } from './integrity'
import { openSecrets } from './passphrase'

const { email, passphrase } = loginFor('Vector')
const me = await loadIdentity(
	crypto,
	await openSecrets(crypto, email, passphrase, envelope.sealed_secrets)
)
const { stored, manifest, list, shares } = vector
const [version] = manifest.versions
const name = { part: 'blob', documentId: stored.id, versionId: version.id }

const seeded = { seed: 20270107, numRuns: 40 }
const sizes = fc
	.tuple(fc.integer({ min: 0, max: 9 }), fc.integer({ min: -2, max: 2 }))
	.map(([chunks, extra]) => Math.max(0, chunks * CHUNK_BYTES + extra))
const pattern = size => Buffer.alloc(size, Uint8Array.from(Array(251).keys()))

async function sealWhole(plain, ciphers = crypto) {
	let sealed
	const ref = await sealBlob(
		ciphers,
		name,
		sourceOf(plain),
		async chunks => (sealed = await collect(chunks))
	)
	return { ref, sealed }
}

describe('fixed vectors, made with node:crypto alone', () => {
	it('seals a blob of three chunks', async () => {
		const randoms = [version.blob.key, version.blob.iv].map(fromBase64)
		const { ref, sealed } = await sealWhole(pattern(version.blob.size), {
			...crypto,
			random: () => randoms.shift()
		})
		expect(ref).toEqual(version.blob)
		expect(toHex(await crypto.sha256(sealed))).toBe(
			vector.sealed_blob_sha256
		)
	})

	it('opens a thumbnail', async () => {
		const sealed = sourceOf(fromBase64(vector.sealed_thumbnail))
		expect(
			await openChunks(
				crypto,
				{ ...name, part: 'thumbnail' },
				version.thumbnail,
				sealed
			)
		).toEqual([toUtf8('Thumbnail')])
	})

	it('opens a manifest, a holder list and a grant', async () => {
		expect(await openManifest(crypto, me, me, stored, stored.key)).toEqual(
			manifest
		)
		expect(await openHolderList(crypto, me, stored)).toEqual(list)
		expect(await openGrant(crypto, me, me, stored, stored.key)).toEqual(
			shares
		)
	})

	it('signs the deletion of one document', async () => {
		expect(await signDeletion(crypto, me, stored.id)).toBe(vector.deletion)
		expect(await isDeletion(crypto, me, version.id, vector.deletion)).toBe(
			false
		)
	})
})

describe('a blob', () => {
	it('opens to what was sealed, at every size around a chunk’s end', () =>
		fc.assert(
			fc.asyncProperty(
				sizes,
				sizes,
				sizes,
				async (size, offset, length) => {
					const plain = pattern(size)
					const { ref, sealed } = await sealWhole(plain)
					expect(sealed.length).toBe(sealedSize(size))
					const chunks = await openChunks(
						crypto,
						name,
						ref,
						sourceOf(sealed)
					)
					expect(Buffer.compare(joinBytes(chunks), plain)).toBe(0)
					const part = await sourceOfChunks(chunks).read(
						offset,
						length
					)
					expect(
						Buffer.compare(
							part,
							plain.subarray(offset, offset + length)
						)
					).toBe(0)
				}
			),
			seeded
		))

	it('does not open with any bit flipped', () =>
		fc.assert(
			fc.asyncProperty(sizes, fc.nat(), async (size, bit) => {
				const { ref, sealed } = await sealWhole(pattern(size))
				sealed[(bit >> 3) % sealed.length] ^= 1 << (bit & 7)
				await expect(
					openChunks(crypto, name, ref, sourceOf(sealed))
				).rejects.toThrow(IntegrityError)
			}),
			seeded
		))

	it.each([
		['as another version', { versionId: stored.id }, {}],
		['in another document', { documentId: version.id }, {}],
		['as a thumbnail', { part: 'thumbnail' }, {}],
		['under another hash', {}, { hash: '0'.repeat(64) }]
	])('does not open %s', async (_how, otherName, otherRef) => {
		const { ref, sealed } = await sealWhole(pattern(9))
		await expect(
			openChunks(
				crypto,
				{ ...name, ...otherName },
				{ ...ref, ...otherRef },
				sourceOf(sealed)
			)
		).rejects.toThrow(IntegrityError)
	})

	it('is not sealed from a file that shrinks meanwhile', async () => {
		await expect(
			sealBlob(
				crypto,
				name,
				{ ...sourceOf(pattern(9)), size: 10 },
				collect
			)
		).rejects.toThrow('changed')
	})
})

it('binds a key and a grant to their holder, document and revision', async () => {
	const [bob, cy] = await Promise.all([inventPerson(), inventPerson()])
	const holders = [bob, cy].map(({ me }) => ({
		user_id: me.id,
		fingerprint: me.fingerprint,
		shares
	}))
	const write = await sealDocument(
		crypto,
		me,
		{ ...stored, manifest, list: { ...list, holders } },
		({ user_id }) => [bob.me, cy.me].find(({ id }) => id === user_id)
	)
	const [bobs, cys] = write.holders.map(({ key }) => key)

	expect(await openManifest(crypto, bob.identity, me, write, bobs)).toEqual(
		manifest
	)
	expect(await openGrant(crypto, bob.identity, me, write, bobs)).toEqual(
		shares
	)
	await expect(openHolderList(crypto, bob.identity, write)).rejects.toThrow(
		IntegrityError
	)
	for (const open of [openManifest, openGrant])
		for (const [owner, record, key] of [
			[me, write, cys],
			[cy.identity, write, bobs],
			[me, { ...write, revision: 3 }, bobs],
			[me, { ...write, id: version.id }, bobs]
		])
			await expect(
				open(crypto, bob.identity, owner, record, key)
			).rejects.toThrow(IntegrityError)
})

it('gives a holder the strongest permission that has not ended', () => {
	const view = { permission: 'view', expires_at: null }
	const download = {
		permission: 'download',
		expires_at: new Date(1000).toISOString()
	}
	expect([999, 1000].map(now => strongest([view, download], now))).toEqual([
		download,
		view
	])
	expect(strongest([download], 1000)).toBeUndefined()
})
