import { accountRows } from './accounts.access'
import { documentRows } from './documents.access'
import { threadRows } from './threads.access'

/** For each route: what each caller gets, and how to make a valid request from the scene. */
export const ACCESS = { ...accountRows, ...threadRows, ...documentRows }

export async function validInput(name, scene, role = 'owner') {
	const [, makeInput] = ACCESS[name]
	const caller = scene[role]
	return {
		...(await makeInput?.(scene, caller ?? scene.owner)),
		token: caller?.session.api.tokens.access()
	}
}
