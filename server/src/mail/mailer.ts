import { createTransport } from 'nodemailer'

import { Refusal } from '../refusal'
import type { Settings } from '../settings'

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Letter {
	subject: string
	text: string
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings) {
	const transport = createTransport({
		url: SMTP_URL,
		connectionTimeout: 10_000,
		greetingTimeout: 10_000,
		socketTimeout: 20_000
	})

	return {
		async send(address: string, letter: Letter) {
			try {
				await transport.sendMail({
					...letter,
					from: MAIL_FROM,
					to: { name: '', address },
					headers: { 'Auto-Submitted': 'auto-generated' }
				})
			} catch (cause) {
				throw new Refusal(
					'unavailable',
					'The server could not send the e-mail. Check the address, or try again later.',
					{ cause }
				)
			}
		}
	}
}
