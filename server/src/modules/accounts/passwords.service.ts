import { hash, verify } from '@node-rs/argon2'

import { type Transaction, transact } from '../../db/database'
import { RATES } from '../../limits/rates.data'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import { accountSuspended } from '../sign-ins/sign-ins.service'
import {
	findAccount,
	getAccount,
	lockAccount,
	lockDueResets,
	updateAccount
} from './accounts.repository'
import type { Account } from './accounts.tables'

export const RESET_WAIT_DAYS = 7

interface Attempt {
	email: string
	password: string
	network: string
}

/** Argon2id with 19 MiB and two passes, the library's default and OWASP's advice. */
export const hashPassword = (password: string) => hash(password)

const wrongPassword = () =>
	new Refusal('wrong_password', 'Wrong e-mail or password.')
/** Not 401, which would make a signed-in app refresh its token and ask again. */
const wrongOwnPassword = () => new Refusal('forbidden', 'Wrong password.')

async function scopeOf(account: Account | undefined, password: string) {
	// An unknown address takes as long as a wrong password.
	if (!account) return void (await hashPassword(password))
	if (await verify(account.password_hash, password)) return 'full'
	const pending = account.pending_password_hash
	if (pending && (await verify(pending, password))) return 'keys'
}

export function createPasswords({ db, events, limits, signIns }: Services) {
	async function closeReset(
		tx: Transaction,
		id: string,
		password_hash?: string
	) {
		await updateAccount(tx, id, {
			password_hash,
			pending_password_hash: null,
			password_reset_at: null
		})
		tx.afterCommit(() => events.publish([id], { type: 'account.changed' }))
	}

	async function completeReset(tx: Transaction, account: Account) {
		await closeReset(
			tx,
			account.id,
			account.pending_password_hash ?? undefined
		)
		await signIns.widen(tx, account.id)
	}

	const completeDueResets = (email?: string) =>
		transact(db, async tx => {
			for (const account of await lockDueResets(tx, email))
				await completeReset(tx, account)
		})

	async function check(
		{ email, password, network }: Attempt,
		wrong = wrongPassword
	) {
		const rates = [
			[RATES.wrongPasswordsPerDevice, `${network} ${email}`],
			[RATES.wrongPasswordsPerNetwork, network],
			[RATES.wrongPasswordsPerEmail, email]
		] as const
		const match = await limits.onFailures(rates, async () => {
			await completeDueResets(email)
			const account = await findAccount(db, email)
			const scope = await scopeOf(account, password)
			if (!account || !scope) throw wrong()
			return { account, scope } as const
		})
		if (match.account.suspended) throw accountSuspended()
		return match
	}

	/** Refuses a password that only a mailbox vouches for. */
	async function requireConfirmed(attempt: Attempt, wrong = wrongPassword) {
		const { account, scope } = await check(attempt, wrong)
		if (scope === 'full') return account
		throw new Refusal(
			'forbidden',
			`A new password cannot do this until you have signed in with it and your passphrase, or ${RESET_WAIT_DAYS} days have passed.`
		)
	}

	return {
		completeReset,
		completeDueResets,
		requireConfirmed,

		async requireOwn(userId: string, password: string, network: string) {
			const { email } = await getAccount(db, userId)
			return requireConfirmed(
				{ email, password, network },
				wrongOwnPassword
			)
		},

		async signIn(attempt: Attempt) {
			const { account, scope } = await check(attempt)
			const matched =
				scope === 'full' ? 'password_hash' : 'pending_password_hash'
			return transact(db, async tx => {
				const user = await lockAccount(tx, account.id)
				// The password may have been replaced while it was being checked.
				if (user[matched] !== account[matched]) throw wrongPassword()
				return { ...(await signIns.start(tx, user.id, scope)), user }
			})
		},

		async cancelReset(tx: Transaction, userId: string) {
			await closeReset(tx, userId)
			await signIns.end(tx, userId, { scope: 'keys' })
		}
	}
}
