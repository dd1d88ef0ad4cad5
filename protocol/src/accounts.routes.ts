import { z } from 'zod'

import {
	MAX_PINS_BYTES,
	accountOptionsSchema,
	codeSchema as code,
	newIdentitySchema as identity,
	identityProofSchema,
	opaqueTokenSchema,
	passwordProofSchema as password,
	profileSchema,
	sealedPinsSchema,
	sealedSecretsSchema,
	signedInSchema,
	tokensSchema
} from './accounts.schema'
import {
	countSchema,
	displayNameSchema,
	emailSchema as email,
	idSchema,
	publicKeysSchema
} from './fields.schema'
import type { Route } from './route'

export const accountRoutes = {
	serverInfo: {
		method: 'GET',
		path: '/info',
		access: 'public',
		summary: 'Say that this is a Waxfold server, and who may sign up',
		reply: z.object({
			product: z.literal('waxfold'),
			signup: z.enum(['open', 'invite', 'domains'])
		})
	},
	mailSignUpCode: {
		method: 'POST',
		path: '/auth/signup/code',
		access: 'public',
		summary: 'Mail a code that confirms an address',
		body: z.object({ email })
	},
	checkSignUpCode: {
		method: 'POST',
		path: '/auth/signup/check',
		access: 'public',
		summary: 'Exchange the mailed code for a single-use sign-up ticket',
		body: z.object({ email, code }),
		reply: z.object({ ticket: opaqueTokenSchema, user_id: idSchema })
	},
	signUp: {
		method: 'POST',
		path: '/auth/signup',
		access: 'public',
		summary: 'Create the account under the id that came with the ticket',
		body: z.object({
			ticket: opaqueTokenSchema,
			email,
			display_name: displayNameSchema,
			password,
			identity
		}),
		reply: signedInSchema
	},
	signIn: {
		method: 'POST',
		path: '/auth/signin',
		access: 'public',
		summary: 'Sign in',
		body: z.object({ email, password }),
		reply: signedInSchema
	},
	refresh: {
		method: 'POST',
		path: '/auth/refresh',
		access: 'public',
		summary: 'Exchange a refresh token for a new pair',
		body: z.object({ refresh_token: opaqueTokenSchema }),
		reply: tokensSchema
	},
	signOut: {
		method: 'POST',
		path: '/auth/signout',
		access: 'keys',
		summary: 'End this sign-in'
	},
	mailPasswordCode: {
		method: 'POST',
		path: '/auth/password/code',
		access: 'public',
		summary: 'Mail a code for a forgotten password',
		body: z.object({ email })
	},
	resetPassword: {
		method: 'POST',
		path: '/auth/password',
		access: 'public',
		summary:
			'Set a new password, which only fetches the sealed secrets until it is confirmed or 7 days pass',
		body: z.object({ email, code, password })
	},
	confirmPasswordReset: {
		method: 'POST',
		path: '/me/password-reset',
		access: 'keys',
		summary:
			'Confirm the new password with the identity, and get a full sign-in',
		body: identityProofSchema,
		reply: tokensSchema
	},
	cancelPasswordReset: {
		method: 'DELETE',
		path: '/me/password-reset',
		access: 'user',
		summary: 'Cancel an unconfirmed password reset, and end its sign-ins'
	},
	mailKeyResetCode: {
		method: 'POST',
		path: '/auth/reset/code',
		access: 'public',
		summary: 'Mail a code for a lost passphrase',
		body: z.object({ email, password })
	},
	resetKeys: {
		method: 'POST',
		path: '/auth/reset',
		access: 'public',
		summary: 'Replace the identity and end all sign-ins, deleting nothing',
		body: z.object({ email, password, code, identity }),
		reply: signedInSchema
	},
	getProfile: {
		method: 'GET',
		path: '/me',
		access: 'user',
		summary: 'Read the profile',
		reply: profileSchema
	},
	setOptions: {
		method: 'PATCH',
		path: '/me',
		access: 'user',
		summary: 'Change options that hold on all devices',
		body: accountOptionsSchema.partial(),
		reply: profileSchema
	},
	deleteAccount: {
		method: 'POST',
		path: '/me/delete',
		access: 'user',
		summary: 'Delete the account with its documents, keys and shares',
		body: z.object({ password })
	},
	getChallenge: {
		method: 'POST',
		path: '/me/challenge',
		access: 'keys',
		summary: 'Get a single-use challenge for the identity to sign',
		reply: z.object({ challenge: opaqueTokenSchema })
	},
	getKeys: {
		method: 'GET',
		path: '/me/keys',
		access: 'keys',
		summary: 'Fetch the sealed secrets',
		reply: sealedSecretsSchema.extend({
			...publicKeysSchema.shape,
			revision: countSchema
		})
	},
	resealKeys: {
		method: 'PUT',
		path: '/me/keys',
		access: 'user',
		summary:
			'Store the same secrets under a new passphrase, as the next revision',
		body: sealedSecretsSchema.extend({
			revision: countSchema,
			password,
			proof: identityProofSchema
		})
	},
	getPins: {
		method: 'GET',
		path: '/me/pins',
		access: 'user',
		summary: 'Fetch the sealed pin list',
		reply: sealedPinsSchema
	},
	putPins: {
		method: 'PUT',
		path: '/me/pins',
		access: 'user',
		summary: 'Store the next revision of the pin list',
		body: sealedPinsSchema,
		bodyLimit: 2 * MAX_PINS_BYTES
	}
} as const satisfies Record<string, Route>
