import { type ComponentType, createElement, useEffect, useState } from 'react'
import { useErrorBoundary } from 'react-error-boundary'

import { LoadingState } from '@/components/ui/state/LoadingState'

import { UserError } from '@/utils/user-error'

const NOT_LOADED =
	'It could not be downloaded. Check your connection and try again, or reload the page.'

/**
 * A screen that the web app fetches when it is first shown. React's `lazy` would
 * hold it back for 300 ms, and never try again after a failure.
 */
export function lazyScreen<Props extends object>(
	load: () => Promise<ComponentType<Props>>
) {
	let loaded: { screen: ComponentType<Props> } | undefined

	async function fetchScreen() {
		loaded ??= { screen: await load() }
		return loaded
	}

	return function LazyScreen(props: Props) {
		const [ready, setReady] = useState(loaded)
		const { showBoundary } = useErrorBoundary()

		useEffect(() => {
			fetchScreen().then(setReady, (cause: unknown) =>
				showBoundary(new UserError(NOT_LOADED, { cause }))
			)
		}, [showBoundary])

		return ready
			? createElement(ready.screen, props)
			: createElement(LoadingState)
	}
}
