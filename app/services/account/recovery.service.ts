import { routes } from '@waxfold/protocol'

import { passwordProof } from '@/libs/e2ee/passphrase'
import {
	type AddressInput,
	type KeyResetInput,
	type PasswordResetInput,
	addressSchema,
	keyResetSchema,
	passwordResetSchema
} from '@/schemas/account.schema'

import { createPublicApi } from '../api/client.api'
import type { Gate } from './gate.service'
import { openWithNewIdentity } from './identity-setup'

/** The ways back in after a forgotten password or a lost passphrase. */
export function createRecovery(gate: Gate) {
	const apiAt = (serverUrl = gate.device.get().server_url) =>
		createPublicApi(gate.platform, serverUrl)
	const credentials = async (email: string, password: string) => ({
		email,
		password: await passwordProof(gate.crypto, email, password)
	})

	return {
		async mailPasswordCode(input: AddressInput) {
			const { server, email } = addressSchema.parse(input)
			await apiAt(server).call(routes.mailPasswordCode, {
				body: { email }
			})
		},

		/** Signing in and unlocking afterwards confirms the new password. */
		async resetPassword(input: PasswordResetInput) {
			const { server, email, code, password } =
				passwordResetSchema.parse(input)
			await apiAt(server).call(routes.resetPassword, {
				body: { ...(await credentials(email, password)), code }
			})
		},

		async mailKeyResetCode(password: string) {
			await apiAt().call(routes.mailKeyResetCode, {
				body: await credentials(gate.user().email, password)
			})
		},

		async resetKeys(input: KeyResetInput) {
			const { password, code, passphrase } = keyResetSchema.parse(input)
			const user = gate.user()
			const account = await credentials(user.email, password)
			await openWithNewIdentity(gate, {
				serverUrl: gate.device.get().server_url,
				user,
				passphrase,
				register: identity =>
					apiAt().call(routes.resetKeys, {
						body: { ...account, code, identity }
					})
			})
		}
	}
}
