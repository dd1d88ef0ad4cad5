import { type PropsWithChildren, type ReactNode, Suspense } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

import { ErrorState } from '@/components/ui/state/ErrorState'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { forgetFailedLoads } from '@/navigation/lazy-screen'

import { describeError } from '@/services/api/error.api'

/** Stands in for what is still loading, or has failed to draw. */
export function Boundary({
	header,
	children
}: PropsWithChildren<{ header?: ReactNode }>) {
	return (
		<ErrorBoundary
			onReset={forgetFailedLoads}
			fallbackRender={({ error, resetErrorBoundary }) => (
				<>
					{header}
					<ErrorState
						title='This screen cannot be shown'
						message={describeError(error)}
						onRetry={resetErrorBoundary}
					/>
				</>
			)}
		>
			<Suspense fallback={<LoadingState />}>{children}</Suspense>
		</ErrorBoundary>
	)
}
