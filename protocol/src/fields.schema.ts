import { z } from 'zod'

import { LIMITS } from './limits'

/** Lower case only, because contexts hold an id's exact text. */
export const idSchema = z.uuid().lowercase()
export const idParamsSchema = z.object({ id: idSchema })
export const clientIdSchema = z.string().regex(/^[a-z][a-z0-9]{19,31}$/)
export const timeSchema = z.iso.datetime()
/** Fits PostgreSQL's `integer`. */
export const countSchema = z.int32().nonnegative()
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/)

/** Set bits after the last byte. The server's decoder ignores them, and the app's throws. */
const STRAY_BITS = /[^AQgw]==$|[^AEIMQUYcgkosw048=]=$/

export const base64Schema = (maxBytes: number) =>
	z
		.base64()
		.max(4 * Math.ceil(maxBytes / 3))
		.refine(text => !STRAY_BITS.test(text.slice(-3)), 'Invalid base64')

/** Limits count code points, so most emoji count once. */
export const textLength = (text: string) => [...text].length

/** One trimmed line of 1 to `max` characters, such as a name or a title. */
export const lineSchema = (what: string, max: number) =>
	z
		.string()
		.overwrite(text => text.replace(/\p{Cc}+/gu, ' ').trim())
		.min(1, `Enter a ${what}`)
		.refine(
			text => textLength(text) <= max,
			`A ${what} can have at most ${max} characters`
		)

/** An address copied from a mail program brings a name, a scheme or invisible marks along. */
const bareAddress = (pasted: string) =>
	pasted
		.normalize('NFKC')
		.replace(/\p{Cf}/gu, '')
		.trim()
		.replace(/^[^<>]*<([^<>]*)>$/, '$1')
		.replace(/^mailto:/i, '')

export const emailSchema = z
	.string()
	.overwrite(bareAddress)
	.toLowerCase()
	.max(254, 'That e-mail address is too long')
	.regex(
		z.regexes.html5Email,
		'Enter an e-mail address, like you@example.org'
	)

export const displayNameSchema = lineSchema('name', LIMITS.nameLength)

export const publicKeysSchema = z.object({
	/** RSA-2048, as SPKI in PEM. */
	public_key: z
		.string()
		.max(600)
		.regex(
			/^-----BEGIN PUBLIC KEY-----\n[A-Za-z0-9+/=\n]+-----END PUBLIC KEY-----\n$/
		),
	/** Ed25519, the raw 32 bytes. */
	signing_key: base64Schema(32).length(44)
})

export const personSchema = publicKeysSchema.extend({
	id: idSchema,
	email: emailSchema,
	display_name: displayNameSchema
})

export type PublicKeys = z.infer<typeof publicKeysSchema>
export type Person = z.infer<typeof personSchema>
