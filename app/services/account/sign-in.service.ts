import { codeSchema, routes } from '@waxfold/protocol'

import { passwordProof } from '@/libs/e2ee/passphrase'
import {
	type AddressInput,
	type SignInInput,
	type SignUpInput,
	addressSchema,
	newPassphraseSchema,
	serverUrlSchema,
	signInSchema,
	signUpSchema
} from '@/schemas/account.schema'
import { UserError } from '@/utils/user-error'

import { createPublicApi } from '../api/client.api'
import type { Gate } from './gate.service'
import { openWithNewIdentity } from './identity-setup'

/** How long signing out waits to tell the server before it erases the device anyway. */
const GOODBYE_MS = 3000

export interface SignUpTicket {
	ticket: string
	user_id: string
}

export function createSignIn(gate: Gate) {
	const apiAt = (serverUrl: string) =>
		createPublicApi(gate.platform, serverUrl)

	return {
		async checkServer(typed: string) {
			return apiAt(serverUrlSchema.parse(typed))
				.call(routes.serverInfo, {})
				.catch((cause: unknown) => {
					throw new UserError(
						'No Waxfold server answers at this address. Check it, and your connection.',
						{ cause }
					)
				})
		},

		async signIn(input: SignInInput) {
			const { server, email, password } = signInSchema.parse(input)
			const body = {
				email,
				password: await passwordProof(gate.crypto, email, password)
			}
			await gate.admit(
				server,
				email,
				await apiAt(server).call(routes.signIn, { body })
			)
			gate.show('needsPassphrase')
		},

		async mailSignUpCode(input: AddressInput) {
			const { server, email } = addressSchema.parse(input)
			await apiAt(server).call(routes.mailSignUpCode, { body: { email } })
		},

		async checkSignUpCode(
			input: AddressInput,
			code: string
		): Promise<SignUpTicket> {
			const { server, email } = addressSchema.parse(input)
			return apiAt(server).call(routes.checkSignUpCode, {
				body: { email, code: codeSchema.parse(code) }
			})
		},

		async signUp(
			input: SignUpInput,
			{ ticket, user_id }: SignUpTicket,
			passphrase: string
		) {
			const { server, email, name, password } = signUpSchema.parse(input)
			const account = {
				ticket,
				email,
				display_name: name,
				password: await passwordProof(gate.crypto, email, password)
			}
			await openWithNewIdentity(gate, {
				serverUrl: server,
				user: { id: user_id, email, display_name: name },
				passphrase: newPassphraseSchema.parse(passphrase),
				register: identity =>
					apiAt(server).call(routes.signUp, {
						body: { ...account, identity }
					})
			})
		},

		/** From the lock, to fetch a passphrase that was changed on another device. Nothing is erased. */
		signInAgain: () => gate.close('signedOut'),

		/** Erases this device, unsent work included. It works offline and behind the lock. */
		async signOut() {
			if (gate.session() || gate.device.get().new_sign_in) {
				const patience = new AbortController()
				const timer = setTimeout(() => patience.abort(), GOODBYE_MS)
				await Promise.allSettled([
					gate
						.api()
						.call(routes.signOut, {}, { signal: patience.signal })
				])
				clearTimeout(timer)
			}
			await gate.erase()
		},

		async deleteAccount(password: string) {
			const body = {
				password: await passwordProof(
					gate.crypto,
					gate.user().email,
					password
				)
			}
			await gate
				.api()
				.call(routes.deleteAccount, { body }, { outlivesSession: true })
			await gate.erase()
		}
	}
}
