import { z } from 'zod'

import {
	base64Schema,
	countSchema,
	displayNameSchema,
	emailSchema,
	idSchema,
	publicKeysSchema,
	timeSchema
} from './fields.schema'
import { CODE_DIGITS } from './limits'

/** PBKDF2 of the password. The password itself never leaves the device. */
export const passwordProofSchema = z.base64().length(44)

export const codeSchema = z
	.string()
	.overwrite(code => code.normalize('NFKC').replace(/[\s-]/g, ''))
	.regex(
		new RegExp(`^\\d{${CODE_DIGITS}}$`),
		`Enter the ${CODE_DIGITS} digits from the e-mail`
	)

export const opaqueTokenSchema = z.string().regex(/^[\w.-]{16,1024}$/)

/** The identity's secrets, sealed under the passphrase. */
export const sealedSecretsSchema = z.object({
	wrapped_private_key: base64Schema(8192),
	kdf_salt: base64Schema(512),
	kdf_iterations: countSchema
})

export const MAX_PINS_BYTES = 4_000_000

export const sealedPinsSchema = z.object({
	revision: countSchema,
	sealed: base64Schema(MAX_PINS_BYTES)
})

export const newIdentitySchema = z.object({
	...publicKeysSchema.shape,
	...sealedSecretsSchema.shape,
	/** The first pin list, which holds only the user. */
	pins: base64Schema(2048)
})

/** Ed25519 over `encodeContext(['challenge', user id, challenge])`. */
export const identityProofSchema = z.object({
	challenge: opaqueTokenSchema,
	signature: z.base64().length(88)
})

export const tokensSchema = z.object({
	access_token: z.string(),
	refresh_token: z.string()
})

export const userSchema = z.object({
	id: idSchema,
	email: emailSchema,
	display_name: displayNameSchema
})

export const signedInSchema = tokensSchema.extend({
	user: userSchema,
	/** `keys` until a password reset is confirmed or its waiting time has passed. */
	scope: z.enum(['full', 'keys'])
})

export const accountOptionsSchema = z.object({
	read_receipts: z.boolean(),
	unread_mail: z.boolean()
})

export const profileSchema = z.object({
	...userSchema.shape,
	...accountOptionsSchema.shape,
	keys_revision: countSchema,
	used_bytes: z.number(),
	quota_bytes: z.number().nullable(),
	/** When a password reset that nobody has confirmed takes full effect. */
	password_reset_at: timeSchema.nullable()
})

export const accountEventSchemas = [
	/** The profile, the sealed secrets or a password reset changed. */
	z.object({ type: z.literal('account.changed') }),
	/** The pin list, the contacts or the blocks changed. */
	z.object({ type: z.literal('contacts.changed') })
] as const

export type SealedSecrets = z.infer<typeof sealedSecretsSchema>
export type SealedPins = z.infer<typeof sealedPinsSchema>
export type NewIdentity = z.infer<typeof newIdentitySchema>
export type IdentityProof = z.infer<typeof identityProofSchema>
export type Tokens = z.infer<typeof tokensSchema>
export type User = z.infer<typeof userSchema>
export type SignedIn = z.infer<typeof signedInSchema>
export type AccountOptions = z.infer<typeof accountOptionsSchema>
export type Profile = z.infer<typeof profileSchema>
