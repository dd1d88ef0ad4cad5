import type { Services } from '../../services'
import type { ServerModule } from '../module.interface'
import { keyRoutes } from './keys.routes'
import { createOneTimeSecrets } from './one-time-secrets'
import { createPasswords } from './passwords.service'
import { profileRoutes } from './profile.routes'
import { signInRoutes } from './sign-in.routes'
import { signUpRoutes } from './sign-up.routes'

/** `areas` take part in deleting an account and in resetting its keys. */
export const createAccountsModule = (
	services: Services,
	areas: ServerModule[]
): ServerModule => ({
	routes(app) {
		signUpRoutes(app, services)
		signInRoutes(app, services)
		keyRoutes(app, services, areas)
		profileRoutes(app, services, areas)
	},
	sweeps: {
		'expired codes': createOneTimeSecrets(services).sweep,
		'idle sign-ins': services.signIns.sweep,
		'due password resets': createPasswords(services).completeDueResets
	}
})
