import { LruMap } from 'toad-cache'

import type { Events } from '../../events/events'

const TOKENS = 50_000

/**
 * Checks each token once. An answer is trusted only while this server can hear
 * of ended sign-ins, and only if it was asked for after its user's last change.
 */
export function cacheCallers<
	Caller extends { userId: string; expiresAt: number }
>({ heard, isConnected }: Events, check: (token: string) => Promise<Caller>) {
	const known = new LruMap<{ caller: Caller; askedAt: number }>(TOKENS)
	const changedAt = new Map<string, number>()
	let clock = 0
	let allChangedAt = 0

	function distrustAll() {
		allChangedAt = ++clock
		changedAt.clear()
	}

	heard.on('loss', distrustAll)
	heard.on('signInsChanged', userId => {
		if (changedAt.set(userId, ++clock).size > TOKENS) distrustAll()
	})

	async function ask(token: string) {
		const askedAt = isConnected() ? clock : -1
		const caller = await check(token)
		known.set(token, { caller, askedAt })
		return caller
	}

	return (token: string) => {
		const hit = known.get(token)
		return hit &&
			hit.caller.expiresAt > Date.now() &&
			hit.askedAt >= (changedAt.get(hit.caller.userId) ?? allChangedAt)
			? hit.caller
			: ask(token)
	}
}
