import type { Rate } from './limits'

const MINUTE = 60
const HOUR = 3600
const DAY = 86_400

const perServer = (
	name: string,
	count: number,
	seconds: number,
	what: string
): Rate => ({ name, count, seconds, what })
const shared = (...rule: Parameters<typeof perServer>): Rate => ({
	...perServer(...rule),
	shared: true
})

/** Limits by network leave room for a large office behind one address. */
export const RATES = {
	wrongPasswordsPerDevice: shared(
		'password',
		10,
		15 * MINUTE,
		'wrong passwords'
	),
	wrongPasswordsPerEmail: shared(
		'password-email',
		100,
		HOUR,
		'wrong passwords'
	),
	wrongPasswordsPerNetwork: shared(
		'password-network',
		500,
		15 * MINUTE,
		'wrong passwords'
	),
	wrongCodesPerEmail: shared('code', 30, DAY, 'wrong codes'),
	wrongCodesPerNetwork: shared('code-network', 500, HOUR, 'wrong codes'),
	mailsPerEmail: shared('mail', 10, HOUR, 'e-mails to this address'),
	mailsPerNetwork: shared('mail-network', 1000, HOUR, 'e-mails'),
	invitationsPerUser: shared('invite', 100, DAY, 'invitations'),
	invitationsPerEmail: shared(
		'invite-email',
		5,
		DAY,
		'invitations to this address'
	),
	lookUpsPerUser: shared('look-up', 300, HOUR, 'look-ups'),
	socketsPerNetwork: perServer('socket', 6000, MINUTE, 'connections'),
	framesPerSignIn: perServer('frame', 1200, MINUTE, 'frames')
}
