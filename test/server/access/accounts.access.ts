import { encodeContext, routes } from '@waxfold/protocol'

import { toBase64 } from '@/libs/bytes'
import { passwordProof } from '@/libs/e2ee/passphrase'

import {
	createAccount,
	mailedCode,
	newIdentity,
	randomBase64,
	randomEmail,
	signUpBody,
	succeed
} from '../../support/api'
import { ANYONE, SIGNED_IN, answers } from './answers'

/** The request holds the owner's password or proof. */
const OWNER_ONLY = answers('forbidden', 'forbidden')

const passwordOf = ({ session, login }) =>
	passwordProof(session.crypto, login.email, login.password)

async function ownersProof({ server, owner }) {
	const { api, crypto, identity } = owner.session
	const { challenge } = await succeed(server, routes.getChallenge, {
		token: api.tokens.access()
	})
	const signature = await crypto.sign(
		identity.signingKey,
		encodeContext(['challenge', identity.userId, challenge])
	)
	return { challenge, signature: toBase64(signature) }
}

async function someLogin({ server }) {
	const { email, password } = await createAccount(server)
	return { email, password }
}

const withCode = async (server, route, body) => ({
	...body,
	code: await mailedCode(server, route, body)
})
const body = make => async (scene, caller) => ({
	body: await make(scene, caller)
})
const newAddress = body(() => ({ email: randomEmail() }))
const someone = async ({ server }) => ({
	params: { id: (await createAccount(server)).id }
})

export const accountRows = {
	serverInfo: [ANYONE],
	mailSignUpCode: [ANYONE, newAddress],
	checkSignUpCode: [
		ANYONE,
		body(({ server }) =>
			withCode(server, routes.mailSignUpCode, { email: randomEmail() })
		)
	],
	signUp: [ANYONE, body(({ server }) => signUpBody(server))],
	signIn: [ANYONE, body(someLogin)],
	refresh: [
		ANYONE,
		body(async ({ server }) => ({
			refresh_token: (await createAccount(server)).refresh_token
		}))
	],
	signOut: [SIGNED_IN],
	mailPasswordCode: [ANYONE, newAddress],
	resetPassword: [
		ANYONE,
		body(async scene =>
			withCode(
				scene.server,
				routes.mailPasswordCode,
				await someLogin(scene)
			)
		)
	],
	confirmPasswordReset: [OWNER_ONLY, body(ownersProof)],
	cancelPasswordReset: [SIGNED_IN],
	mailKeyResetCode: [ANYONE, body(someLogin)],
	resetKeys: [
		ANYONE,
		body(async scene =>
			withCode(scene.server, routes.mailKeyResetCode, {
				...(await someLogin(scene)),
				identity: newIdentity().identity
			})
		)
	],
	getProfile: [SIGNED_IN],
	setOptions: [SIGNED_IN, body(() => ({ unread_mail: false }))],
	deleteAccount: [
		OWNER_ONLY,
		body(async ({ owner }) => ({ password: await passwordOf(owner) }))
	],
	getChallenge: [SIGNED_IN],
	getKeys: [SIGNED_IN],
	resealKeys: [
		OWNER_ONLY,
		body(async scene =>
			routes.resealKeys.body.parse({
				...newIdentity().identity,
				revision: 2,
				password: await passwordOf(scene.owner),
				proof: await ownersProof(scene)
			})
		)
	],
	getPins: [SIGNED_IN],
	putPins: [
		SIGNED_IN,
		body((_scene, caller) => ({
			revision: caller.state.pins.revision + 1,
			sealed: randomBase64(30)
		}))
	],

	findPerson: [SIGNED_IN, body(({ viewer }) => ({ email: viewer.me.email }))],
	listContacts: [SIGNED_IN],
	putContact: [
		SIGNED_IN,
		async scene => ({
			...(await someone(scene)),
			body: { fingerprint_verified: true }
		})
	],
	removeContact: [SIGNED_IN, someone],
	block: [SIGNED_IN, someone],
	unblock: [SIGNED_IN, someone],
	invite: [SIGNED_IN, newAddress]
}
