import { liveThreadsSlice } from '@/store/threads/live-threads.slice'

import type { Contacts } from '../contacts/contacts.service'
import type { Pins } from '../contacts/pins.service'
import type { Core } from '../session/core.service'
import { createDelivery } from './delivery.service'
import { createEpochs } from './epochs.service'
import { createHistory } from './history.service'
import { createMembership } from './membership.service'
import { createMessagePages } from './message-pages'
import { createMessages } from './messages.service'
import { createReadMarks } from './read-marks.service'
import { createSearch } from './search.service'
import { createThreadIntake } from './thread-intake'
import { createThreadOptions } from './thread-options.service'
import { createThreadSync } from './thread-sync.service'
import { createTyping } from './typing.service'

export function createThreadServices(
	core: Core,
	pins: Pins,
	contacts: Contacts
) {
	core.store.dispatch(liveThreadsSlice.actions.started(core.me))
	const pages = createMessagePages(core)
	const intake = createThreadIntake(core, pins, pages)
	const threads = createThreadSync(core, intake, pages)
	const epochs = createEpochs(core, pins, contacts, threads, intake)
	const membership = createMembership(core, threads, epochs, pages)
	const history = createHistory(core, threads, intake, pages)

	return {
		threads: {
			...membership,
			...createMessages(core),
			...createThreadOptions(core, contacts, threads, membership),
			...createReadMarks(core, threads),
			...createTyping(core),
			deliver: createDelivery(core, threads, epochs, intake, pages),
			recipients: epochs.recipients,
			acceptKeys: epochs.acceptKeys,
			reload: threads.reload,
			onAlert: intake.onAlert
		},
		history: { ...history, search: createSearch(core, history, pages) }
	}
}

export type ThreadServices = ReturnType<typeof createThreadServices>
