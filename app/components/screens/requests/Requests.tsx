import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Plus from 'lucide-react-native/icons/plus'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { Card } from '@/components/ui/list/Card'
import { Section } from '@/components/ui/list/Section'
import { ProgressBar } from '@/components/ui/progress/ProgressBar'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useIsWide } from '@/hooks/useIsWide'
import { useLoad } from '@/hooks/useLoad'
import { useSession } from '@/hooks/useSession'

import { describeError } from '@/services/api/error.api'
import {
	selectOwedRequests,
	selectRequests
} from '@/store/documents/requests.selectors'

import { RequestRow } from './RequestRow'
import { SentRequest } from './SentRequest'

export function Requests() {
	const { history } = useSession()
	const { open } = useAppNavigation()
	const isWide = useIsWide()
	const requests = useAppSelector(selectRequests)
	const { error, fraction, retry } = useLoad(history.loadAll)

	const received = useAppSelector(selectOwedRequests)
	const sent = requests.filter(request => request.own)
	const sentIds = [...new Set(sent.map(({ requestId }) => requestId))]
	const isEmpty = received.length + sent.length === 0
	const newRequest = (
		<Button
			label='New request'
			icon={Plus}
			variant={isEmpty || isWide ? 'primary' : 'link'}
			compact={!isEmpty}
			onPress={() => open('NewRequest')}
		/>
	)

	return (
		<FormScreen
			header={<Header title='Requests'>{!isEmpty && newRequest}</Header>}
		>
			{fraction !== undefined && (
				<ProgressBar
					label='Looking for older requests'
					value={fraction}
				/>
			)}
			{error !== undefined && (
				<Banner
					tone='seal'
					message={`Older requests may be missing. ${describeError(error)}`}
				>
					<Button label='Try again' variant='link' onPress={retry} />
				</Banner>
			)}
			{received.length > 0 && (
				<Section title='Asked of you'>
					<Card>
						{received.map(request => (
							<RequestRow
								key={request.threadId + request.requestId}
								request={request}
							/>
						))}
					</Card>
				</Section>
			)}
			{sentIds.map(id => (
				<SentRequest
					key={id}
					copies={sent.filter(({ requestId }) => requestId === id)}
				/>
			))}
			{isEmpty && (
				<EmptyState
					icon={ClipboardList}
					title='No requests yet'
					message='Send people a checklist of the documents you need, and see here who still owes what.'
				>
					{newRequest}
				</EmptyState>
			)}
		</FormScreen>
	)
}
