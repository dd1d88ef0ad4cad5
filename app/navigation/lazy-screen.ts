import { type ComponentType, createElement, lazy } from 'react'

const failed = new Set<() => void>()

/** React remembers a failed load for ever, so each gets a fresh attempt. */
export function forgetFailedLoads() {
	failed.forEach(renew => renew())
	failed.clear()
}

/** A component that the web app fetches when it is first shown. */
export function lazyScreen<Props extends object>(
	load: () => Promise<ComponentType<Props>>
) {
	const attempt = (): ComponentType<Props> =>
		lazy(async () => {
			try {
				return { default: await load() }
			} catch (error) {
				failed.add(() => (loaded = attempt()))
				throw error
			}
		})
	let loaded = attempt()

	return function LazyScreen(props: Props) {
		return createElement(loaded, props)
	}
}
