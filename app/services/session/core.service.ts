import type { Tokens, User } from '@waxfold/protocol'

import type { CryptoService } from '@/libs/e2ee/crypto.service'
import type { Identity } from '@/libs/e2ee/identity'
import { type KeyedPerson, selfOf } from '@/libs/e2ee/trust'
import type { Platform } from '@/platform/platform.interface'
import { openStore } from '@/store/store'
import { UserError } from '@/utils/user-error'

import { createApi } from '../api/client.api'
import type { ApiError } from '../api/error.api'
import { createCache } from '../cache/cache.service'
import { openStateStorage } from '../cache/state-storage'
import { openLedger } from '../outbox/outbox-ledger'
import { createOutbox } from '../outbox/outbox.service'
import { createRealtime } from '../realtime/realtime.service'
import { type Sync, createSync } from '../sync/sync.service'

const TOKENS = 'tokens'

export interface SessionSeed {
	platform: Platform
	crypto: CryptoService
	serverUrl: string
	user: User
	identity: Identity
	cacheKey: CryptoKey
	/** Those of a new sign-in. From here on they are kept in the cache, behind the lock. */
	tokens?: Tokens
	onEnded(reason: ApiError): void
}

/** What every service of an unlocked session builds on. */
export async function openCore({
	platform,
	crypto,
	serverUrl,
	user,
	identity,
	cacheKey,
	...seed
}: SessionSeed) {
	const cache = createCache(crypto, platform.records, cacheKey)
	const save = (tokens: Tokens) => cache.write({ [TOKENS]: tokens })
	if (seed.tokens) await save(seed.tokens)
	const tokens = await cache.read<Tokens>(TOKENS)
	if (!tokens)
		throw new UserError(
			'This device has lost its sign-in. Sign out, then sign in again.'
		)

	const storage = await openStateStorage(cache, error => sync.report(error))
	const { store, persistor } = await openStore(storage)
	const api = createApi(platform, serverUrl, {
		tokens,
		save,
		onEnded: seed.onEnded
	})
	const sync: Sync = createSync(store)
	const outbox = createOutbox(
		await openLedger(crypto, cache, store),
		store,
		sync
	)
	const realtime = createRealtime(platform.openSocket, api)
	const closers: (() => unknown)[] = []
	const unfinished = new Set<Promise<unknown>>()
	const me: KeyedPerson = selfOf(user, identity)

	async function flush() {
		await persistor.flush()
		await storage.confirm()
	}

	const core = {
		platform,
		crypto,
		identity,
		me,
		cache,
		store,
		api,
		sync,
		outbox,
		realtime,
		/** Resolves once the saved slices are on disk, and rejects if they cannot be. */
		flush,
		/** Runs when the session closes, while the cache can still be written. */
		onClose: (closer: () => unknown) => void closers.push(closer),
		/** The app lock waits for this before it drops the keys. For a picker or a camera, and saving what it returns. */
		finishFirst<T>(work: Promise<T>) {
			unfinished.add(work)
			return work.finally(() => unfinished.delete(work))
		}
	}

	const life = {
		start() {
			closers.push(
				api.onReach(sync.setOnline),
				realtime.on('ready', sync.resume),
				// While the socket is down, each attempt to reopen it also polls.
				realtime.onDrop(() => sync.inBackground(sync.catchUp())),
				platform.presence.onChange(active => active && sync.resume()),
				platform.connectivity.onChange(connected =>
					connected ? realtime.connect() : sync.setOnline(false)
				)
			)
			realtime.connect()
			sync.resume()
			outbox.start()
			platform.homeServer.keepClientOffline?.()
		},

		async idle() {
			while (unfinished.size) await Promise.allSettled(unfinished)
		},

		async close() {
			outbox.stop()
			sync.stop()
			realtime.disconnect()
			api.close()
			await Promise.allSettled(closers.map(async closer => closer()))
			await persistor.flush()
			persistor.pause()
			await cache.close()
		}
	}

	return { core, life }
}

export type Core = Awaited<ReturnType<typeof openCore>>['core']
