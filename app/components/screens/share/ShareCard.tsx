import Ban from 'lucide-react-native/icons/ban'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Download from 'lucide-react-native/icons/download'
import Eye from 'lucide-react-native/icons/eye'
import { type PropsWithChildren, useState } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'
import { useAction } from '@/hooks/useAction'
import { useDialogs } from '@/hooks/useDialogs'
import { useDocuments } from '@/hooks/useDocuments'
import { useSession } from '@/hooks/useSession'

import { strongest } from '@/libs/e2ee/holders'
import type { ShareBody } from '@/schemas/share-body.schema'
import {
	isSharedThrough,
	sharesThrough
} from '@/store/documents/documents.selectors'
import type { RequestLine } from '@/store/documents/requests.selectors'

import { wordDocuments, wordTerms } from '../documents/document-words'
import { useDocumentActions } from '../documents/useDocumentActions'
import { CardButton } from './CardButton'
import { ShareCardRow } from './ShareCardRow'
import { cardLook } from './card-look'
import type { CardProps } from './card.interface'

const FOLD_ABOVE = 4
const FOLDED = 3

export function ShareCard({
	threadId,
	message: { sender_id, body },
	own,
	pending,
	answered,
	children
}: PropsWithChildren<CardProps<ShareBody> & { answered: RequestLine[] }>) {
	const session = useSession()
	const { confirm } = useDialogs()
	const { exportFiles } = useDocumentActions()
	const [unfolded, setUnfolded] = useState<ShareBody>()

	const held = useDocuments(body.documents.map(({ id }) => id))
	// A card can name any id, so only its sender's documents count.
	const foreign = held.filter(document =>
		own ? !document.own : document.owner?.id !== sender_id
	)
	const live = held.filter(
		document =>
			!foreign.includes(document) &&
			(pending || isSharedThrough(document, threadId))
	)
	const terms = pending
		? body
		: strongest(
				live.flatMap(document => sharesThrough(document, threadId)),
				0
			)
	const downloadable = own
		? []
		: live.filter(({ canDownload, problem }) => canDownload || problem)
	const isFolded = unfolded !== body && body.documents.length > FOLD_ABOVE

	const [downloadAll] = useAction(() =>
		exportFiles(downloadable, {
			name: `From ${live[0]?.owner?.display_name}`
		})
	)
	const [revoke] = useAction(async () => {
		const agreed = await confirm({
			title: `Revoke ${wordDocuments(live)}?`,
			message:
				'This ends the access that came through this conversation. A copy that is already downloaded cannot be recalled.',
			action: 'Revoke',
			danger: true
		})
		if (agreed)
			await session.documents.revoke(
				live.map(({ id }) => id),
				{ thread_id: threadId }
			)
	})

	return (
		<>
			{body.documents
				.slice(0, isFolded ? FOLDED : undefined)
				.map((named, index) => (
					<ShareCardRow
						key={index}
						named={named}
						answered={answered}
						document={live.find(({ id }) => id === named.id)}
						disabled={foreign.some(({ id }) => id === named.id)}
						own={own}
					/>
				))}
			{body.documents.length > FOLD_ABOVE && (
				<CardButton
					own={own}
					label={
						isFolded
							? `Show all ${body.documents.length}`
							: 'Show fewer'
					}
					icon={isFolded ? ChevronDown : ChevronUp}
					onPress={() => setUnfolded(isFolded ? body : undefined)}
				/>
			)}
			{downloadable.some(({ canDownload }) => canDownload) && (
				<CardButton
					own={own}
					label='Download all'
					icon={Download}
					onPress={downloadAll}
				/>
			)}
			{own && !pending && live.length > 0 && (
				<CardButton own label='Revoke' icon={Ban} onPress={revoke} />
			)}
			<View className='flex-row items-center gap-1.5'>
				{terms && (
					<Icon
						icon={terms.permission === 'view' ? Eye : Download}
						tone={cardLook(own).detail}
						size={14}
					/>
				)}
				<Text
					variant='tiny'
					tone={cardLook(own).detail}
					className='flex-1'
				>
					{terms && wordTerms(terms)}
				</Text>
				{children}
			</View>
		</>
	)
}
