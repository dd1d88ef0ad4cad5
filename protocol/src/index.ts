import { accountRoutes } from './accounts.routes'
import { contactRoutes } from './contacts.routes'
import { documentRoutes } from './documents.routes'
import { threadRoutes } from './threads.routes'

export * from './accounts.schema'
export * from './context'
export * from './documents.schema'
export * from './errors'
export * from './fields.schema'
export * from './limits'
export * from './route'
export * from './socket.schema'
export * from './threads.schema'

export const routes = {
	...accountRoutes,
	...contactRoutes,
	...documentRoutes,
	...threadRoutes
}
