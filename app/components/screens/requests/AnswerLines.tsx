import { useAppSelector } from '@/hooks/useAppSelector'

import type { Answer } from '@/schemas/share-body.schema'
import { selectRequest } from '@/store/documents/requests.selectors'

import { Checklist } from './Checklist'

interface AnswerLinesProps {
	threadId: string
	answer: Answer
	own: boolean
}

export function AnswerLines({ threadId, answer, own }: AnswerLinesProps) {
	const request = useAppSelector(state =>
		selectRequest(state, threadId, answer.request_id)
	)
	const lines = answer.lines.map(({ line, document_ids }) => ({
		name: request?.lines[line]?.name ?? `Requested document ${line + 1}`,
		documentIds: document_ids
	}))
	return <Checklist lines={lines} own={own} />
}
