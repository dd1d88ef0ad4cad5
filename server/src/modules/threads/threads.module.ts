import type { Services } from '../../services'
import type { ServerModule } from '../module.interface'

export const createThreadsModule = (_services: Services): ServerModule => ({
	routes() {}
})
