import type { Services } from '../../services'
import type { ServerModule } from '../module.interface'

export const createDocumentsModule = (_services: Services): ServerModule => ({
	routes() {}
})
