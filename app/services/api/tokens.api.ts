import type { Tokens } from '@waxfold/protocol'
import { jwtDecode } from 'jwt-decode'

import { type ApiError, hasCode } from './error.api'

export interface Credentials {
	tokens: Tokens
	save(tokens: Tokens): Promise<void>
	/** The server refused the refresh token, so this sign-in is over. */
	onEnded(reason: ApiError): void
}

/** By the token's own two times, so that a wrong device clock does no harm. */
export function lifetimeMs(accessToken: string) {
	const { iat = 0, exp = 0 } = jwtDecode(accessToken)
	return 1000 * (exp - iat)
}

export function createTokenKeeper(
	credentials: Credentials,
	exchange: (refreshToken: string) => Promise<Tokens>
) {
	let { tokens } = credentials
	let refreshing: Promise<void> | null = null

	async function refresh() {
		try {
			const next = await exchange(tokens.refresh_token)
			await credentials.save(next)
			tokens = next
		} catch (error) {
			if (hasCode(error, 'unauthorized', 'suspended'))
				credentials.onEnded(error)
			throw error
		} finally {
			refreshing = null
		}
	}

	return {
		access: () => tokens.access_token,
		/** However many requests report the same token, it is refreshed once. */
		async replace(spent: string) {
			if (spent === tokens.access_token) await (refreshing ??= refresh())
			return tokens.access_token
		}
	}
}
