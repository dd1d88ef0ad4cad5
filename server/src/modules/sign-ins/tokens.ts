import type { Tokens } from '@waxfold/protocol'
import { SignJWT, jwtVerify } from 'jose'
import { randomUUID } from 'node:crypto'

import type { Settings } from '../../settings'
import type { SignIn } from './sign-ins.tables'

/** A sign-in ends when it has not been used for this long. */
export const IDLE_SECONDS = 90 * 86_400

type Kind = 'access' | 'refresh'

interface Claims {
	sid: string
	generation: number
	exp: number
}

export function createTokens({ TOKEN_SECRET, ACCESS_TOKEN_SECONDS }: Settings) {
	const key = Buffer.from(TOKEN_SECRET)

	return {
		/** The pair that follows the sign-in's last spent refresh token. */
		async issue({
			id,
			user_id,
			generation
		}: Pick<SignIn, 'id' | 'user_id' | 'generation'>): Promise<Tokens> {
			const sign = (kind: Kind, seconds: number) =>
				new SignJWT({ sid: id, generation: generation + 1 })
					.setProtectedHeader({ alg: 'HS256' })
					.setAudience(kind)
					.setSubject(user_id)
					.setJti(randomUUID())
					.setIssuedAt()
					.setExpirationTime(`${seconds}s`)
					.sign(key)
			return {
				access_token: await sign('access', ACCESS_TOKEN_SECONDS),
				refresh_token: await sign('refresh', IDLE_SECONDS)
			}
		},

		/** Null for a token that is forged, expired or of the other kind. */
		read: (kind: Kind, token: string) =>
			jwtVerify<Claims>(token, key, {
				audience: kind,
				algorithms: ['HS256']
			}).then(
				({ payload }) => payload,
				() => null
			)
	}
}
