import type { PropsWithChildren, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

import { ErrorState } from '@/components/ui/state/ErrorState'

import { describeError } from '@/services/api/error.api'

/** Stands in for what has failed to draw, so that the rest of the app goes on. */
export function Boundary({
	header,
	children
}: PropsWithChildren<{ header?: ReactNode }>) {
	return (
		<ErrorBoundary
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
			{children}
		</ErrorBoundary>
	)
}
