import { hasCode } from './error.api'

const TRIES = 5

/** Compare-and-set: after each 412, reloads and applies the change again. */
export async function untilCurrent<T>(
	write: () => Promise<T>,
	reload: () => Promise<unknown>
): Promise<T> {
	for (let tries = 1; ; tries++) {
		try {
			return await write()
		} catch (error) {
			if (!hasCode(error, 'stale') || tries === TRIES) throw error
		}
		await reload()
	}
}
