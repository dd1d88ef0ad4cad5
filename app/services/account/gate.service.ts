import type { SignedIn } from '@waxfold/protocol'
import pLimit from 'p-limit'

import { fromBase64, toBase64 } from '@/libs/bytes'
import { KEY_BYTES, createCryptoService } from '@/libs/e2ee/crypto.service'
import { seal, unseal } from '@/libs/e2ee/envelope'
import { type Identity, type Secrets, loadIdentity } from '@/libs/e2ee/identity'
import type { Platform } from '@/platform/platform.interface'
import {
	type GatePhase,
	createGateStore,
	gateSlice
} from '@/store/gate/gate.slice'
import { createEmitter } from '@/utils/emitter'
import { UserError } from '@/utils/user-error'

import { createApi } from '../api/client.api'
import { type ApiError, describeError } from '../api/error.api'
import {
	type OpenedSession,
	type Session,
	openSession
} from '../session/session.service'
import { createDeviceRecord } from './device-record'

/** Opens and closes the session. Signing in, unlocking and the lock all pass through here. */
export function createGate(platform: Platform) {
	const crypto = createCryptoService(platform.crypto)
	const store = createGateStore()
	const device = createDeviceRecord(platform, crypto, store)
	const openings = createEmitter<Session>()
	const inTurn = pLimit(1)
	let opened: (OpenedSession & { secrets: Secrets }) | null = null

	const show = (phase: GatePhase, notice: string | null = null) =>
		void store.dispatch(gateSlice.actions.changed({ phase, notice }))

	function need<T>(value: T | null | undefined): T {
		if (!value)
			throw new UserError('Your sign-in has ended. Sign in again.')
		return value
	}

	async function closeSession() {
		const closing = opened
		opened = null
		await closing?.life.close()
	}

	/** A cache made under another identity, from before a key reset, can never be opened again. */
	async function cacheKeyFor({ accountKey, userId }: Identity) {
		const context = ['cache-key', userId] as const
		const record = device.get()
		if (record.cache_key) {
			const key = await unseal(
				crypto,
				accountKey,
				context,
				fromBase64(record.cache_key)
			).catch(() => null)
			if (key) return key
			await device.wipe()
		}
		const key = crypto.random(KEY_BYTES)
		await device.update({
			...record,
			guarded_secrets: undefined,
			cache_key: toBase64(await seal(crypto, accountKey, context, key))
		})
		return key
	}

	/** The keys go, and the cache stays sealed until the same person signs in again. */
	function onEnded(reason: ApiError) {
		inTurn(async () => {
			if (!device.get().signed_in) return
			show('signedOut', reason.message)
			await closeSession()
			await device.update({
				signed_in: false,
				new_sign_in: undefined,
				secrets: undefined,
				guarded_secrets: undefined,
				sealed_secrets: undefined
			})
		}).catch((error: unknown) => show('unreadable', describeError(error)))
	}

	return {
		platform,
		crypto,
		store,
		device,
		show,
		phase: () => store.getState().phase,
		session: () => opened?.session ?? null,
		onOpen: openings.subscribe,
		secrets: () => need(opened).secrets,
		user: () => need(device.get().user),

		/** The session's API or, before the passphrase is given, the new sign-in's. */
		api() {
			if (opened) return opened.session.api
			const { tokens, scope } = need(device.get().new_sign_in)
			return createApi(platform, device.get().server_url, {
				tokens,
				save: next =>
					device.update({ new_sign_in: { tokens: next, scope } }),
				onEnded
			})
		},

		/** Records a sign-in under the address that the user typed. Anyone else's cache is erased. */
		admit: (
			serverUrl: string,
			email: string,
			{ user, scope, ...tokens }: SignedIn
		) =>
			inTurn(async () => {
				await closeSession()
				const before = device.get()
				if (
					before.user &&
					(before.user.id !== user.id ||
						before.server_url !== serverUrl)
				)
					await device.wipe()
				await device.update({
					server_url: serverUrl,
					user: { ...user, email },
					signed_in: true,
					new_sign_in: { tokens, scope },
					secrets: undefined,
					sealed_secrets: undefined
				})
			}),

		open: (secrets: Secrets) =>
			inTurn(async () => {
				if (store.getState().phase === 'elsewhere') return
				if (!opened) {
					const identity = await loadIdentity(crypto, secrets)
					const cacheKey = await crypto.aesKey(
						await cacheKeyFor(identity)
					)
					const { server_url, user, new_sign_in, lock_enabled } =
						device.get()
					const seed = {
						platform,
						crypto,
						identity,
						cacheKey,
						onEnded,
						serverUrl: server_url,
						user: need(user),
						tokens: new_sign_in?.tokens
					}
					opened = { ...(await openSession(seed)), secrets }
					if (new_sign_in)
						await device.update({
							new_sign_in: undefined,
							secrets: lock_enabled ? undefined : secrets
						})
					openings.emit(opened.session)
				}
				show('open')
			}),

		/** Hides the session at once, and drops its keys as soon as unfinished work is saved. */
		async lock() {
			show('locked')
			await opened?.life.idle()
			await inTurn(() =>
				store.getState().phase === 'locked' ? closeSession() : undefined
			)
		},

		close: (phase: GatePhase) =>
			inTurn(() => {
				show(phase)
				return closeSession()
			}),

		erase: () =>
			inTurn(async () => {
				show('starting')
				await closeSession()
				try {
					await device.wipe()
					show('signedOut')
				} catch (error) {
					show('unreadable', describeError(error))
				}
			})
	}
}

export type Gate = ReturnType<typeof createGate>
