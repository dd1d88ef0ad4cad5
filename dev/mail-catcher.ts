import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

export interface CaughtMail {
	to: string
	subject: string
	text: string
}

/** The code in the newest mail to this address that has one. */
export function newestCode(mail: CaughtMail[], email: string) {
	const code = mail
		.filter(({ to }) => to === email.trim().toLowerCase())
		.flatMap(({ text }) => /^Your code is (\d+)/.exec(text)?.[1] ?? [])
		.at(-1)
	if (!code) throw new Error(`No code was mailed to ${email}`)
	return code
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void) {
	const mail: CaughtMail[] = []
	const smtp = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		closeTimeout: 100,
		onData(stream, { envelope }, done) {
			buffer(stream)
				.then(raw => PostalMime.parse(raw))
				.then(({ subject = '', text = '' }) => {
					for (const { address: to } of envelope.rcptTo) {
						mail.push({ to, subject, text })
						onMail?.({ to, subject, text })
					}
					done()
				}, done)
		}
	})
	// A sender that is killed resets its connection.
	smtp.on('error', () => {})
	const socket = smtp.listen(0, '127.0.0.1')
	await once(socket, 'listening')

	return {
		url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
		mail,
		stop: () => new Promise<void>(resolve => smtp.close(resolve))
	}
}
