import { accountScreens } from './account.routes'
import { documentScreens, documentsTab } from './documents.routes'
import type { RouteData } from './navigation.interface'
import { scanScreens } from './scan.routes'
import { messagesTab, threadScreens } from './threads.routes'

export const TABS = [documentsTab, messagesTab] as const

/** Either tab can stack any of these, so a document opens over the thread that it came in. */
export const ROUTES: Record<string, RouteData> = {
	...accountScreens,
	...documentScreens,
	...scanScreens,
	...threadScreens
}
