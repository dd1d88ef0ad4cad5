import { UserError } from '@/utils/user-error'

/** Any other scheme could run script, or hand a message's text to another app. */
export function outsideAddress(url: string) {
	if (!/^(https?:\/\/|mailto:)/i.test(url))
		throw new UserError('Waxfold opens only web and e-mail links.')
	return url
}
