import type { Letter } from '../../mail/mailer'
import { SECRET_MINUTES } from './one-time-secrets'

const IGNORE = 'If this was not you, ignore this e-mail.'

const codeLetter =
	(aim: string, otherwise = IGNORE) =>
	(code: string): Letter => ({
		subject: `Your Waxfold code to ${aim}`,
		text: `Your code is ${code}\n\nEnter it in Waxfold to ${aim}. It works once, for ${SECRET_MINUTES} minutes.\n\n${otherwise}`
	})

export const accountLetters = (serverUrl: string) => ({
	signUpCode: codeLetter('confirm your address'),
	passwordCode: codeLetter('set a new password'),
	keyResetCode: codeLetter(
		'reset your keys',
		'If this was not you, someone knows your password. Set a new one from the sign-in screen.'
	),

	alreadyRegistered: (): Letter => ({
		subject: 'You already have a Waxfold account',
		text: `Someone asked to create an account for this address, but it already has one. Sign in, or set a new password, at ${serverUrl}\n\n${IGNORE}`
	}),

	notRegistered: (): Letter => ({
		subject: 'This address has no Waxfold account',
		text: `Someone asked to set a new password for this address, but it has no account at ${serverUrl}\n\nYou may have signed up with another address. ${IGNORE}`
	})
})
