import {
	type SealedPins,
	idSchema,
	personSchema,
	sha256Schema
} from '@waxfold/protocol'
import { z } from 'zod'

import { fromBase64, toBase64, toJsonBytes } from '../bytes'
import type { CryptoService } from './crypto.service'
import { seal, unseal } from './envelope'
import type { Identity } from './identity'
import { parseRecord } from './integrity'

/** A known person, with the keys that this user last accepted for them. */
const pinSchema = personSchema.extend({
	fingerprint: sha256Schema,
	/** Accepted before. They still verify old records, but nothing new is wrapped for them. */
	earlier_fingerprints: z.array(sha256Schema),
	verified: z.boolean()
})

const pinListSchema = z.record(idSchema, pinSchema)

export type Pin = z.infer<typeof pinSchema>
export type PinList = z.infer<typeof pinListSchema>

export async function sealPins(
	crypto: CryptoService,
	owner: Identity,
	revision: number,
	pins: PinList
): Promise<SealedPins> {
	const sealed = await seal(
		crypto,
		owner.accountKey,
		['pins', owner.userId, revision],
		toJsonBytes(pins)
	)
	return { revision, sealed: toBase64(sealed) }
}

export const openPins = async (
	crypto: CryptoService,
	owner: Identity,
	{ revision, sealed }: SealedPins
) =>
	parseRecord(
		pinListSchema,
		await unseal(
			crypto,
			owner.accountKey,
			['pins', owner.userId, revision],
			fromBase64(sealed)
		)
	)
