import {
	type DocumentKey,
	type DocumentWrite,
	type Share,
	countSchema,
	idSchema,
	shareSchema,
	timeSchema,
	titleSchema
} from '@waxfold/protocol'
import { z } from 'zod'

import { fromBase64, toBase64, toJsonBytes } from '../bytes'
import { blobRefSchema } from './blob'
import { type CryptoService, KEY_BYTES } from './crypto.service'
import { seal, sign, unseal, unwrapKey, verify, wrapKey } from './envelope'
import { type Holder, type HolderList, holderListSchema } from './holders'
import type { Identity } from './identity'
import { parseRecord } from './integrity'
import { type PublicIdentity, publicIdentity } from './public-identity'

const versionSchema = z.object({
	id: idSchema,
	number: countSchema,
	author_id: idSchema,
	created_at: timeSchema,
	file_name: z.string(),
	type: z.string(),
	/** Of a PDF, where it could be read. */
	pages: countSchema.nullable(),
	blob: blobRefSchema,
	thumbnail: blobRefSchema.nullable()
})

const manifestSchema = z.object({
	title: titleSchema,
	/** When the title or the versions last changed. */
	updated_at: timeSchema,
	/** Oldest first. */
	versions: z.array(versionSchema).min(1)
})

export type Version = z.infer<typeof versionSchema>
export type Manifest = z.infer<typeof manifestSchema>

interface Revision {
	id: string
	revision: number
}

export interface OwnDocument extends Revision {
	manifest: Manifest
	list: HolderList
}

/**
 * The step behind every write: a fresh key seals the signed manifest, and is
 * wrapped for the owner and for each holder for whom `keysOf` has keys.
 */
export async function sealDocument(
	crypto: CryptoService,
	owner: Identity,
	{ id, revision, manifest, list }: OwnDocument,
	keysOf: (holder: Holder) => Identity['publicKeys'] | undefined
): Promise<DocumentWrite> {
	const key = crypto.random(KEY_BYTES)
	const context = ['manifest', id, revision] as const

	const wrapFor = async (userId: string, holder: PublicIdentity) =>
		toBase64(
			await wrapKey(
				crypto,
				holder,
				['document-key', id, revision, userId],
				key
			)
		)

	async function admit(holder: Holder) {
		const { user_id, shares } = holder
		const keys = keysOf(holder)
		if (!keys) return { user_id, shares, key: null }
		const [wrapped_key, grant] = await Promise.all([
			wrapFor(user_id, await publicIdentity(crypto, keys)),
			sign(
				crypto,
				owner,
				['grant', id, revision, user_id],
				toJsonBytes(shares)
			)
		])
		return {
			user_id,
			shares,
			key: {
				wrapped_for: keys.signing_key,
				wrapped_key,
				grant: toBase64(grant)
			}
		}
	}

	const signed = await sign(crypto, owner, context, toJsonBytes(manifest))
	return {
		id,
		revision,
		manifest: toBase64(
			await seal(crypto, await crypto.aesKey(key), context, signed)
		),
		holder_list: toBase64(
			await seal(
				crypto,
				owner.accountKey,
				['holders', id, revision],
				toJsonBytes(list)
			)
		),
		key: {
			wrapped_for: owner.publicKeys.signing_key,
			wrapped_key: await wrapFor(owner.userId, owner),
			grant: null
		},
		holders: await Promise.all(list.holders.map(admit))
	}
}

export async function openManifest(
	crypto: CryptoService,
	holder: Identity,
	owner: PublicIdentity,
	{ id, revision, manifest }: Revision & { manifest: string },
	{ wrapped_key }: DocumentKey
): Promise<Manifest> {
	const context = ['manifest', id, revision] as const
	const key = await unwrapKey(
		crypto,
		holder,
		['document-key', id, revision, holder.userId],
		fromBase64(wrapped_key)
	)
	const signed = await unseal(
		crypto,
		await crypto.aesKey(key),
		context,
		fromBase64(manifest)
	)
	return parseRecord(
		manifestSchema,
		await verify(crypto, owner, context, signed)
	)
}

export const openHolderList = async (
	crypto: CryptoService,
	owner: Identity,
	{ id, revision, holder_list }: Revision & { holder_list: string | null }
): Promise<HolderList> =>
	parseRecord(
		holderListSchema,
		await unseal(
			crypto,
			owner.accountKey,
			['holders', id, revision],
			fromBase64(holder_list ?? '')
		)
	)

const grantSchema = z.array(shareSchema)

/** What the owner allowed this holder, whatever the server's rows say. */
export const openGrant = async (
	crypto: CryptoService,
	holder: Identity,
	owner: PublicIdentity,
	{ id, revision }: Revision,
	{ grant }: DocumentKey
): Promise<Share[]> =>
	parseRecord(
		grantSchema,
		await verify(
			crypto,
			owner,
			['grant', id, revision, holder.userId],
			fromBase64(grant ?? '')
		)
	)

/** The owner's other devices give up their copies only on this proof. */
export const signDeletion = async (
	crypto: CryptoService,
	owner: Identity,
	id: string
) => toBase64(await sign(crypto, owner, ['deletion', id], new Uint8Array()))

export const isDeletion = (
	crypto: CryptoService,
	owner: Identity,
	id: string,
	proof: string | null
) =>
	verify(crypto, owner, ['deletion', id], fromBase64(proof ?? '')).then(
		() => true,
		() => false
	)
