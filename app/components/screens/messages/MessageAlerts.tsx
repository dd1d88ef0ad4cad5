import { NavigationContainerRefContext } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { toast } from '@/components/ui/toast/toast'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useProvided } from '@/hooks/useProvided'
import { useSession } from '@/hooks/useSession'
import { BASE, idOf } from '@/navigation/stacks'

import { previewOf } from '@/libs/messages/entries'
import { selectMessageViewer } from '@/store/threads/messages.selectors'
import type { ThreadView } from '@/store/threads/threads.selectors'

/** Tells of new messages: with a toast in the app, and without content outside it. */
export function MessageAlerts() {
	const { platform, store, threads } = useSession()
	const { show } = useAppNavigation()
	const root = useProvided(NavigationContainerRefContext)

	function isInSight(id: string) {
		const route = root.getCurrentRoute()
		if (route?.name === 'Thread') return idOf(route.params) === id
		const tabs = root.getRootState()
		return (
			route?.name === BASE &&
			tabs?.routes[tabs.index]?.name === 'Messages'
		)
	}

	const tell = useEffectEvent(
		({ id, title, latest, requester }: ThreadView) => {
			const open = () => show('Messages', 'Thread', { id })
			if (!platform.presence.isActive())
				return platform.notifier.show('You have a new message', open)

			const message = selectMessageViewer(store.getState()).view(latest)
			if (message && !isInSight(id))
				toast.show(title, {
					subject: id,
					detail: requester
						? 'New message request'
						: previewOf(message.body),
					action: { label: 'Show', onPress: open }
				})
		}
	)

	useEffect(() => threads.onAlert(thread => tell(thread)), [threads])
	return null
}
