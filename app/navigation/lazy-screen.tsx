import { type ComponentType, useEffect, useState } from 'react'

import { Header } from '@/components/layout/header/Header'
import { ErrorState } from '@/components/ui/state/ErrorState'
import { LoadingState } from '@/components/ui/state/LoadingState'

/**
 * A screen that the web app fetches when it is first shown. React's `lazy` would
 * hold it back for 300 ms, and never try again after a failure.
 */
export function lazyScreen<Props extends object>(
	load: () => Promise<ComponentType<Props>>
) {
	let loaded: { Screen: ComponentType<Props> } | undefined

	async function fetchScreen() {
		loaded = { Screen: await load() }
		return loaded
	}

	return function LazyScreen(props: Props) {
		const [state, setState] = useState<typeof loaded | 'failed'>(loaded)

		useEffect(() => {
			if (!state) fetchScreen().then(setState, () => setState('failed'))
		}, [state])

		if (state && state !== 'failed') return <state.Screen {...props} />
		return (
			<>
				<Header title={state && 'Waxfold'} />
				{state ? (
					<ErrorState
						title='This screen did not load'
						message='Check your connection and try again, or reload the page.'
						onRetry={() => setState(undefined)}
					/>
				) : (
					<LoadingState />
				)}
			</>
		)
	}
}
