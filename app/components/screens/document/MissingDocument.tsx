import { idSchema } from '@waxfold/protocol'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useCallback } from 'react'

import { Header } from '@/components/layout/header/Header'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { ErrorState } from '@/components/ui/state/ErrorState'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useLoad } from '@/hooks/useLoad'
import { useSession } from '@/hooks/useSession'

import { describeError } from '@/services/api/error.api'
import { NO_LONGER_SHARED } from '@/services/documents/document-errors'

interface MissingDocumentProps {
	id: string
	/** An own document that was never uploaded leaves no other trace. */
	wasOwn: boolean
}

/** A card can arrive before its document, so the server is asked before this says that it has gone. */
export function MissingDocument({ id, wasOwn }: MissingDocumentProps) {
	const { files } = useSession()
	const entry = useAppSelector(state => state.documents.entities[id])
	const isUnknown = !entry && !wasOwn && idSchema.safeParse(id).success
	const { error, retry } = useLoad(
		useCallback(
			async () => isUnknown && files.confirm(id),
			[files, id, isUnknown]
		)
	)

	return (
		<>
			<Header title='Document' />
			{wasOwn || entry?.own ? (
				<EmptyState
					icon={Trash2}
					tone='soft'
					title='This document has been deleted'
				/>
			) : !isUnknown ? (
				<EmptyState
					icon={EyeOff}
					tone='soft'
					title={NO_LONGER_SHARED}
					message='Its share has ended, or it was deleted. Ask its owner if you still need it.'
				/>
			) : error ? (
				<ErrorState
					title='Cannot open this document'
					message={describeError(error)}
					onRetry={retry}
				/>
			) : (
				<LoadingState />
			)}
		</>
	)
}
