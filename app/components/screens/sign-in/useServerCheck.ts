import { useServices } from '@/hooks/useServices'
import { useSettled } from '@/hooks/useSettled'

import { serverUrlSchema } from '@/schemas/account.schema'
import { describeError } from '@/services/api/error.api'

/** What is known of the server whose address is being typed. */
export function useServerCheck(typed: string, isTyping: boolean) {
	const { account, platform } = useServices()
	const { url, openOther } = platform.homeServer
	const origin = serverUrlSchema.safeParse(typed).data ?? ''
	const leave =
		openOther && origin && origin !== url
			? () => openOther(origin)
			: undefined
	// Half an address may be someone else's host, so only a finished one is called.
	const mayCall = origin === url || (!leave && !isTyping)
	const outcome = useSettled(
		mayCall ? origin : '',
		async address => address && account.checkServer(address)
	)

	if (leave)
		return {
			leave,
			hint: 'You will go to this server’s own page to sign in.'
		}
	if (outcome?.status === 'rejected')
		return { hint: describeError(outcome.reason) }
	return { answers: !!outcome?.value }
}
