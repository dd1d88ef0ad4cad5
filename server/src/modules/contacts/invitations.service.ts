import type { User } from '@waxfold/protocol'

import type { Transaction } from '../../db/database'
import { RATES } from '../../limits/rates.data'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import { findAccount, getAccount } from '../accounts/accounts.repository'
import { putContact } from './contacts.repository'
import * as repository from './invitations.repository'

const nameOf = (user: User) => `${user.display_name} (${user.email})`

export function createInvitations({
	db,
	events,
	limits,
	log,
	mailer,
	settings
}: Services) {
	const { SIGNUP, PUBLIC_URL } = settings

	const mailInvitation = (email: string, from: string) =>
		mailer.send(email, {
			subject: 'You are invited to Waxfold',
			text: `${from} invites you to Waxfold, to exchange documents and messages with end-to-end encryption.\n\nCreate your account with this e-mail address at ${PUBLIC_URL}\n\nIf you do not know the sender, ignore this e-mail.`
		})

	/** The sign-up does not wait for the mail server, or fail with it. */
	function tellOfJoining(inviter: User, newcomer: User) {
		events.publish([inviter.id], { type: 'contacts.changed' })
		mailer
			.send(inviter.email, {
				subject: 'Someone you invited has joined Waxfold',
				text: `${nameOf(newcomer)} has joined, and is now among your contacts at ${PUBLIC_URL}`
			})
			.catch((err: unknown) =>
				log.warn({ err }, 'Could not tell an inviter')
			)
	}

	/** The answer does not depend on whether the address has an account. */
	async function requireAdmitted(email: string) {
		if (
			SIGNUP.mode === 'open' ||
			SIGNUP.domains?.some(domain => email.endsWith(`@${domain}`)) ||
			(await repository.hasAdmission(db, email))
		)
			return
		throw new Refusal(
			'signup_closed',
			'This address needs an invitation from the server’s administrator.'
		)
	}

	async function requireNew(email: string) {
		if (await findAccount(db, email))
			throw new Refusal('invalid', `${email} already has an account.`)
	}

	return {
		requireAdmitted,

		/** A user's invitation lets in nobody whom `SIGNUP` keeps out. */
		async invite(inviterId: string, email: string) {
			await limits.take(RATES.invitationsPerUser, inviterId)
			await requireNew(email)
			await requireAdmitted(email)
			await limits.take(RATES.invitationsPerEmail, email)
			await repository.putInvitation(db, email, inviterId)
			await mailInvitation(email, nameOf(await getAccount(db, inviterId)))
		},

		async admit(email: string) {
			await requireNew(email)
			await repository.putAdmission(db, email)
			await mailInvitation(email, `The administrator of ${PUBLIC_URL}`)
		},

		async welcome(tx: Transaction, newcomer: User) {
			for (const id of await repository.spendInvitations(
				tx,
				newcomer.email
			)) {
				const inviter = await getAccount(tx, id)
				await putContact(tx, id, newcomer.id)
				tx.afterCommit(() => tellOfJoining(inviter, newcomer))
			}
		}
	}
}
