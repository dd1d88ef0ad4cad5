import type { Terms } from '@waxfold/protocol'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { useState } from 'react'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Button } from '@/components/ui/button/Button'
import { Card } from '@/components/ui/list/Card'
import { Section } from '@/components/ui/list/Section'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { Text } from '@/components/ui/text/Text'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useDocuments } from '@/hooks/useDocuments'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'

import {
	linesOf,
	progressOf,
	selectAnswerDraft,
	selectRequest
} from '@/store/documents/requests.selectors'
import { selectThread } from '@/store/threads/threads.selectors'

import { TermsFields } from '../share/TermsFields'
import { FillLine } from './FillLine'

export function FillRequest({ route: { params } }: ScreenProps<'FillRequest'>) {
	const { id, threadId } = params
	const { requests } = useSession()
	const { back } = useAppNavigation()
	const request = useAppSelector(state => selectRequest(state, threadId, id))
	const asker = useAppSelector(state => selectThread(state, threadId)?.title)
	const [terms, setTerms] = useState<Terms>({
		permission: 'download',
		expires_at: null
	})
	const draft =
		useAppSelector(state => selectAnswerDraft(state, threadId, id)) ?? {}
	const documents = useDocuments(Object.values(draft).flat())
	const lines = linesOf(draft, documents)
	// A file that is still being encrypted belongs in this answer.
	const isImporting = useAppSelector(
		state => Object.keys(state.tasks).length > 0
	)
	const [send, busy] = useAction(async () => {
		await requests.answer(threadId, { request_id: id, lines }, terms)
		back()
	})

	const header = (
		<Header
			closes
			title='Requested documents'
			subtitle={asker && `For ${asker}`}
		/>
	)
	if (!request || request.own)
		return (
			<FormScreen header={header}>
				<EmptyState
					icon={ClipboardList}
					tone='soft'
					title='Nothing to fill in here'
					message='Open the request from its conversation.'
				/>
			</FormScreen>
		)
	return (
		<FormScreen
			header={header}
			footer={
				<Button
					label='Send'
					busy={busy}
					disabled={!lines.length || isImporting}
					onPress={send}
				/>
			}
		>
			{request.note !== '' && <Text tone='soft'>{request.note}</Text>}
			<Section
				title={progressOf(request.lines)}
				note='Send what you have now, and the rest later. Each document is shared with all its versions.'
			>
				<Card>
					{request.lines.map((line, index) => (
						<FillLine
							key={index}
							line={line}
							purpose={`${id}.${index}`}
							chosen={
								lines.find(({ line }) => line === index)
									?.document_ids
							}
							onChange={ids =>
								requests.choose(threadId, id, index, ids)
							}
						/>
					))}
				</Card>
			</Section>
			{documents.length > 0 && (
				<TermsFields
					documents={documents}
					terms={terms}
					onChange={setTerms}
				/>
			)}
		</FormScreen>
	)
}
