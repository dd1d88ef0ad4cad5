import {
	LIMITS,
	codeSchema,
	displayNameSchema,
	emailSchema,
	textLength
} from '@waxfold/protocol'
import { z } from 'zod'

/** A development server, on this device or on the Android emulator's host. */
const LOCAL_HOST = /^(localhost|127(\.\d+){3}|\[::1\]|10\.0\.2\.2)(:\d+)?(\/|$)/

const NOT_A_SERVER = 'Enter an address like vault.example.org'

/** An address as people type or paste it, to the server's origin. */
export const serverUrlSchema = z
	.string()
	.overwrite(typed => typed.replace(/\s/g, '').toLowerCase())
	.min(1, { error: 'Enter your server’s address', abort: true })
	// An e-mail address in this field would send the sign-in to its mail provider.
	.regex(/^[^@]*$/, NOT_A_SERVER)
	.overwrite(text =>
		text.includes('://')
			? text
			: `${LOCAL_HOST.test(text) ? 'http' : 'https'}://${text}`
	)
	.pipe(
		z.url({
			protocol: /^https?$/,
			error: NOT_A_SERVER
		})
	)
	.transform(text => new URL(text).origin)
	.refine(
		origin =>
			origin.startsWith('https:') ||
			LOCAL_HOST.test(origin.slice('http://'.length)),
		'HTTPS is required'
	)

const atLeast = (length: number) =>
	z
		.string()
		.refine(
			text => textLength(text.normalize('NFKC')) >= length,
			`Use at least ${length} characters`
		)

export const passwordSchema = z.string().min(1, 'Enter your password')
const newPasswordSchema = atLeast(LIMITS.minPasswordLength)
export const passphraseSchema = z.string().min(1, 'Enter your passphrase')
export const newPassphraseSchema = atLeast(LIMITS.minPassphraseLength)

export const addressSchema = z.object({
	server: serverUrlSchema,
	email: emailSchema
})
export const signInSchema = addressSchema.extend({ password: passwordSchema })
export const signUpSchema = addressSchema.extend({
	name: displayNameSchema,
	password: newPasswordSchema
})
export const passwordResetSchema = addressSchema.extend({
	code: codeSchema,
	password: newPasswordSchema
})
export const keyResetSchema = z.object({
	password: passwordSchema,
	code: codeSchema,
	passphrase: newPassphraseSchema
})

export type AddressInput = z.input<typeof addressSchema>
export type SignInInput = z.input<typeof signInSchema>
export type SignUpInput = z.input<typeof signUpSchema>
export type PasswordResetInput = z.input<typeof passwordResetSchema>
export type KeyResetInput = z.input<typeof keyResetSchema>
