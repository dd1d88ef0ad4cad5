import type { z } from 'zod'

import { type Bytes, fromUtf8 } from '../bytes'

/** Stored bytes are not what their author wrote, or not where the author put them. */
export class IntegrityError extends Error {
	override name = 'IntegrityError'
}

/** Libraries name a failed tag or a malformed key differently, so any failure of a check counts. */
export async function checked<T>(
	what: string,
	check: () => Promise<T>
): Promise<T> {
	try {
		return await check()
	} catch (cause) {
		throw new IntegrityError(`Cannot verify the ${what}`, { cause })
	}
}

/** Parses JSON whose bytes have already been verified. */
export function parseRecord<T>(schema: z.ZodType<T>, bytes: Bytes): T {
	try {
		return schema.parse(JSON.parse(fromUtf8(bytes)))
	} catch (cause) {
		throw new IntegrityError('The record is malformed', { cause })
	}
}
