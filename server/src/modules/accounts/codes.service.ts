import { CODE_DIGITS } from '@waxfold/protocol'
import { randomInt } from 'node:crypto'

import { type Transaction, transact } from '../../db/database'
import { RATES } from '../../limits/rates.data'
import type { Letter } from '../../mail/mailer'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import { type Purpose, createOneTimeSecrets } from './one-time-secrets'

interface Asker {
	email: string
	network: string
}

const wrongCode = () =>
	new Refusal(
		'wrong_code',
		'That code is wrong or has expired. Check it, or ask for a new one.'
	)

/** Codes by mail, which show that someone can read an address. */
export function createCodes(services: Services) {
	const { db, limits, mailer } = services
	const secrets = createOneTimeSecrets(services)

	return {
		/** It does the same work whether or not the letter shows the code, so its time tells nothing. */
		async mail(
			purpose: Purpose,
			{ email, network }: Asker,
			write: (code: string) => Letter
		) {
			await limits.take(RATES.mailsPerNetwork, network)
			await limits.take(RATES.mailsPerEmail, email)
			const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
				CODE_DIGITS,
				'0'
			)
			await mailer.send(
				email,
				write(await secrets.keep(purpose, email, code))
			)
		},

		/** Spends the code only if `work` commits. */
		async redeem<T>(
			purpose: Purpose,
			{ email, network, code }: Asker & { code: string },
			work: (tx: Transaction) => Promise<T>
		) {
			const rates = [
				[RATES.wrongCodesPerNetwork, network],
				[RATES.wrongCodesPerEmail, `${purpose} ${email}`]
			] as const
			return limits.onFailures(rates, async () => {
				if (!(await secrets.countTry(purpose, email))) throw wrongCode()
				return transact(db, async tx => {
					if (!(await secrets.spend(tx, purpose, email, code)))
						throw wrongCode()
					return work(tx)
				})
			})
		}
	}
}
