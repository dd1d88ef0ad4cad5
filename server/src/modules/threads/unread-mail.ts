import {
	and,
	eq,
	exists,
	gt,
	inArray,
	isNotNull,
	lte,
	ne,
	not
} from 'drizzle-orm'

import { secondsFromNow } from '../../db/columns'
import type { Letter } from '../../mail/mailer'
import type { Services } from '../../services'
import { users } from '../accounts/accounts.tables'
import { threadMembers as members, messages } from './threads.tables'

/** It names no sender and no thread. */
const unreadLetter = (serverUrl: string): Letter => ({
	subject: 'You have unread messages in Waxfold',
	text: `Messages are waiting for you at ${serverUrl}/app/messages\n\nTo stop these e-mails, mute the conversation or switch them off in Settings.`
})

/** Sends one e-mail for all that has stayed unread, and no other for those threads until they are read. */
export async function mailUnread({ db, log, mailer, settings }: Services) {
	const isOverdue = and(
		members.active,
		not(members.muted),
		not(members.mailed),
		exists(
			db
				.select({ number: messages.number })
				.from(messages)
				.where(
					and(
						eq(messages.thread_id, members.thread_id),
						gt(messages.number, members.last_read),
						ne(messages.sender_id, members.user_id),
						not(messages.silent),
						isNotNull(messages.ciphertext),
						lte(
							messages.created_at,
							secondsFromNow(-settings.UNREAD_MAIL_SECONDS)
						)
					)
				)
		)
	)
	const readers = await db
		.selectDistinct({ id: users.id, email: users.email })
		.from(members)
		.innerJoin(users, eq(users.id, members.user_id))
		.where(and(users.unread_mail, not(users.suspended), isOverdue))

	for (const { id, email } of readers) {
		// Claiming the rows first keeps a second server from sending the same e-mail.
		const claimed = await db
			.update(members)
			.set({ mailed: true })
			.where(and(eq(members.user_id, id), isOverdue))
			.returning({ id: members.thread_id })
		if (claimed.length === 0) continue
		await mailer
			.send(email, unreadLetter(settings.PUBLIC_URL))
			.catch(async (err: unknown) => {
				log.warn({ err }, 'Could not mail about unread messages')
				await db
					.update(members)
					.set({ mailed: false })
					.where(
						and(
							eq(members.user_id, id),
							inArray(
								members.thread_id,
								claimed.map(thread => thread.id)
							)
						)
					)
			})
	}
}
