import { ErrorState } from '@/components/ui/state/ErrorState'

import { IntegrityError } from '@/libs/e2ee/integrity'
import { describeError } from '@/services/api/error.api'

export function FileError({
	error,
	onRetry
}: {
	error: unknown
	onRetry?: () => void
}) {
	const words = describeError(error)
	return error instanceof IntegrityError ? (
		<ErrorState
			title={words}
			message='It is not what its owner stored, so none of it is shown. Tell the owner or the server’s administrator.'
			onRetry={onRetry}
		/>
	) : (
		<ErrorState
			title='Cannot open this file'
			message={words}
			onRetry={onRetry}
		/>
	)
}
