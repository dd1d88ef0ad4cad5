import { randomInt, randomUUID } from 'node:crypto'

import { Refusal, follows } from './refusal'

const TOKEN_SECONDS = 900

function tokensFor(sub) {
	const claims = { sub, jti: randomUUID(), iat: 0, exp: TOKEN_SECONDS }
	return {
		access_token: `.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`,
		refresh_token: sub
	}
}

export function accountRecords(publish) {
	const users = new Map()
	const codes = new Map()
	const byEmail = email =>
		[...users.values()].find(user => user.email === email)
	const signedIn = user => ({ ...tokensFor(user.id), user, scope: 'full' })

	const handlers = {
		serverInfo: () => ({ product: 'waxfold', signup: 'open' }),
		mailSignUpCode: ({ body }) =>
			codes.set(body.email, String(randomInt(100_000, 1_000_000))),
		checkSignUpCode({ body }) {
			if (codes.get(body.email) !== body.code)
				throw new Refusal('wrong_code', 'That code is wrong.')
			const id = randomUUID()
			return { ticket: id, user_id: id }
		},
		signUp({ body: { ticket, identity, ...account } }) {
			users.set(ticket, {
				...account,
				...identity,
				id: ticket,
				pins: { revision: 1, sealed: identity.pins },
				contacts: new Map()
			})
			return signedIn(users.get(ticket))
		},
		signIn({ body }) {
			const user = byEmail(body.email)
			if (user?.password !== body.password)
				throw new Refusal('wrong_password', 'Wrong e-mail or password.')
			return signedIn(user)
		},
		refresh: ({ body }) => tokensFor(body.refresh_token),
		signOut: () => {},

		getProfile: ({ me }) => ({
			...users.get(me),
			read_receipts: true,
			unread_mail: true,
			keys_revision: 1,
			used_bytes: 0,
			quota_bytes: null,
			password_reset_at: null
		}),
		getKeys: ({ me }) => ({ ...users.get(me), revision: 1 }),
		getPins: ({ me }) => users.get(me).pins,
		putPins({ me, body }) {
			follows(users.get(me).pins.revision, body.revision)
			users.get(me).pins = body
			publish([me], { type: 'contacts.changed' })
		},

		findPerson: ({ body }) => ({ person: byEmail(body.email) ?? null }),
		listContacts: ({ me }) => ({
			contacts: [...users.get(me).contacts.values()],
			blocked: []
		}),
		putContact({ me, params, body }) {
			users.get(me).contacts.set(params.id, {
				...body,
				person: users.get(params.id),
				added_at: new Date().toISOString()
			})
			publish([me], { type: 'contacts.changed' })
		}
	}

	return { handlers, users, codeFor: async email => codes.get(email) }
}
