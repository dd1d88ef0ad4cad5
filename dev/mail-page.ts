import type { FastifyPluginAsync } from 'fastify'

import type { CaughtMail } from './mail-catcher'

export const MAIL_PATH = '/dev/mail'

export const showMail = ({ to, subject, text }: CaughtMail) =>
	`${'─'.repeat(60)}\nTo: ${to}\nSubject: ${subject}\n\n${text.trim()}\n`

/** The caught mail, as plain text for people and as JSON for scripts. */
export const mailPage: FastifyPluginAsync<{ mail: CaughtMail[] }> = async (
	app,
	{ mail }
) => {
	app.get(MAIL_PATH, async () =>
		[
			'Caught mail, newest first. Reload to see more.\n',
			...mail.map(showMail).reverse()
		].join('\n')
	)
	app.get(`${MAIL_PATH}.json`, async () => mail)
}
