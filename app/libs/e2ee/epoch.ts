import {
	type Context,
	type EpochRecord,
	epochFault,
	epochRecordSchema,
	personSchema
} from '@waxfold/protocol'

import { groupNameSchema } from '@/schemas/message.schema'

import {
	fromBase64,
	fromUtf8,
	toBase64,
	toHex,
	toJsonBytes,
	toUtf8
} from '../bytes'
import { type CryptoService, KEY_BYTES } from './crypto.service'
import {
	claimsOf,
	seal,
	sign,
	unseal,
	unwrapKey,
	verify,
	wrapKey
} from './envelope'
import type { Identity } from './identity'
import { IntegrityError, parseRecord } from './integrity'
import { publicIdentity } from './public-identity'
import { type KeyedPerson, withFingerprint } from './trust'

/** An epoch whose signature and place in the chain are checked. Whose keys those are is for the pins to say. */
export interface Epoch extends Omit<EpochRecord, 'members'> {
	hash: string
	members: KeyedPerson[]
	/** Null if it holds no working key for this identity. */
	key: string | null
	/** Empty in a direct thread, and if the signer or this reader cannot know it. */
	name: string
}

export type EpochPlan = Omit<Epoch, 'hash' | 'key' | 'signer_id'>

const contextOf = (
	purpose: string,
	epoch: Pick<Epoch, 'thread_id' | 'number'>
): Context => [purpose, epoch.thread_id, epoch.number]

/** Makes a fresh key, wraps it for each member and signs the record. */
export async function signEpoch(
	crypto: CryptoService,
	signer: Identity,
	plan: EpochPlan
) {
	const key = crypto.random(KEY_BYTES)
	const wrapFor = async (member: KeyedPerson) => ({
		...member,
		wrapped_key: toBase64(
			await wrapKey(
				crypto,
				await publicIdentity(crypto, member),
				contextOf('thread-key', plan),
				key
			)
		)
	})
	const name = await seal(
		crypto,
		await crypto.aesKey(key),
		contextOf('thread-name', plan),
		toUtf8(plan.name)
	)
	const record = epochRecordSchema.parse({
		...plan,
		signer_id: signer.userId,
		members: await Promise.all(plan.members.map(wrapFor)),
		name: toBase64(name)
	})
	return toBase64(
		await sign(
			crypto,
			signer,
			contextOf('epoch', plan),
			toJsonBytes(record)
		)
	)
}

async function unlock(
	crypto: CryptoService,
	reader: Identity,
	record: EpochRecord
) {
	const locked = { key: null, name: '' }
	const own = record.members.find(
		({ id, public_key, signing_key }) =>
			id === reader.userId &&
			public_key === reader.publicKeys.public_key &&
			signing_key === reader.publicKeys.signing_key
	)
	if (!own) return locked
	try {
		const key = await unwrapKey(
			crypto,
			reader,
			contextOf('thread-key', record),
			fromBase64(own.wrapped_key)
		)
		const name = await unseal(
			crypto,
			await crypto.aesKey(key),
			contextOf('thread-name', record),
			fromBase64(record.name)
		)
		return {
			key: toBase64(key),
			name: groupNameSchema.catch('').parse(fromUtf8(name))
		}
	} catch (error) {
		// The signer wrapped it badly, which no one else can tell. The reader's next epoch mends it.
		if (error instanceof IntegrityError) return locked
		throw error
	}
}

async function openEpoch(
	crypto: CryptoService,
	reader: Identity,
	stored: string
): Promise<Epoch> {
	const signed = fromBase64(stored)
	// The signer's key is inside the record, so this one is parsed before it is verified.
	const record = parseRecord(epochRecordSchema, claimsOf(signed).payload)
	const signer = record.members.find(({ id }) => id === record.signer_id)
	if (!signer) throw new IntegrityError('An outsider signed the epoch')
	await verify(
		crypto,
		await publicIdentity(crypto, signer),
		contextOf('epoch', record),
		signed
	)
	return {
		...record,
		...(await unlock(crypto, reader, record)),
		hash: toHex(await crypto.sha256(signed)),
		members: await Promise.all(
			record.members.map(member =>
				withFingerprint(crypto, personSchema.parse(member))
			)
		)
	}
}

export const lists = (
	epoch: Pick<Epoch, 'members'>,
	{ id, fingerprint }: Pick<KeyedPerson, 'id' | 'fingerprint'>
) =>
	epoch.members.some(
		member => member.id === id && member.fingerprint === fingerprint
	)

/** A real reset ends every sign-in of the identity that it replaces, so no reader ever sees their own. */
function resetFault(chain: readonly Epoch[], epoch: Epoch, reader: Identity) {
	const own = { id: reader.userId, fingerprint: reader.fingerprint }
	return epoch.members.some(({ id }) => id === own.id) &&
		!lists(epoch, own) &&
		chain.some(earlier => lists(earlier, own))
		? 'it replaces the key of its reader'
		: null
}

/** Appends stored records to a thread's verified chain, or throws an IntegrityError. */
export async function extendChain(
	crypto: CryptoService,
	reader: Identity,
	threadId: string,
	known: readonly Epoch[],
	records: readonly string[]
) {
	const chain = [...known]
	for (const epoch of await Promise.all(
		records.map(record => openEpoch(crypto, reader, record))
	)) {
		const fault =
			epoch.thread_id === threadId
				? (epochFault(chain.at(-1), epoch) ??
					resetFault(chain, epoch, reader))
				: 'it belongs to another thread'
		if (fault) throw new IntegrityError(`Invalid epoch: ${fault}`)
		chain.push(epoch)
	}
	return chain
}

/** The epoch that a message number falls into. */
export const epochAt = (chain: readonly Epoch[], number: number) =>
	chain.findLast(epoch => epoch.after < number)
