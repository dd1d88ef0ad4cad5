import type { Services } from '../../services'
import type { ServerModule } from '../module.interface'
import { audienceOf } from './members.repository'
import { createMembership } from './membership.service'
import { serveThreads } from './threads.routes'
import { mailUnread } from './unread-mail'

export function createThreadsModule(services: Services): ServerModule {
	const membership = createMembership(services)

	return {
		routes: app => serveThreads(app, services, membership),
		sweeps: { unreadMail: () => mailUnread(services) },
		beforeAccountDeleted: membership.leaveAll,
		afterKeysReset: membership.retireKeysOf,

		async onFrame({ userId }, { type, thread_id }) {
			const others = await audienceOf(services.db, thread_id, userId)
			services.events.publish(others, {
				type,
				thread_id,
				user_id: userId
			})
		}
	}
}
