import type { Events } from './events'

/** Spreads out the catching up, which costs several requests for each socket. */
const GAP_SPACING_MS = 4

/** A signed-in socket. */
export interface Link {
	signInId(): string | undefined
	send(json: string): void
	/** Closes the socket if its sign-in has ended. */
	recheck(): void
	/** Rechecks, then tells the device to fetch what it may have missed. */
	catchUp(afterMs: number): void
}

/** This server's sockets, by user. */
export function createHub({ heard }: Events) {
	const linksOf = new Map<string, Set<Link>>()

	heard.on('event', (userIds, json, exceptSignInId) => {
		for (const userId of userIds)
			for (const link of linksOf.get(userId) ?? [])
				if (link.signInId() !== exceptSignInId) link.send(json)
	})
	heard.on('signInsChanged', userId =>
		linksOf.get(userId)?.forEach(link => link.recheck())
	)
	heard.on('gap', () =>
		[...linksOf.values()]
			.flatMap(links => [...links])
			.forEach((link, index) => link.catchUp(index * GAP_SPACING_MS))
	)

	return {
		countOf: (userId: string) => linksOf.get(userId)?.size ?? 0,

		add(userId: string, link: Link) {
			linksOf.set(
				userId,
				(linksOf.get(userId) ?? new Set<Link>()).add(link)
			)
		},

		remove(userId: string, link: Link) {
			const links = linksOf.get(userId)
			if (links?.delete(link) && !links.size) linksOf.delete(userId)
		}
	}
}

export type Hub = ReturnType<typeof createHub>
