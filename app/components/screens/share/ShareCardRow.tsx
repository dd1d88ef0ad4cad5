import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'
import { Touchable } from '@/components/ui/touchable/Touchable'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'

import { NO_LONGER_SHARED } from '@/services/documents/document-errors'
import type { DocumentView } from '@/store/documents/document-view'
import { selectIsKnown } from '@/store/documents/documents.selectors'
import {
	type RequestLine,
	purposeOf
} from '@/store/documents/requests.selectors'
import { cn } from '@/utils/cn'

import { DocumentThumbnail } from '../documents/DocumentThumbnail'
import { PROBLEM_WORDS, wordFile } from '../documents/document-words'
import { cardLook } from './card-look'

interface ShareCardRowProps {
	named: { id: string; title: string }
	/** Missing once it is no longer shared through this thread. */
	document: DocumentView | undefined
	/** The lines of a request that its card answers. */
	answered: RequestLine[]
	disabled: boolean
	own: boolean
}

function wordState(document: DocumentView | undefined, isKnown: boolean) {
	if (!document) return isKnown ? NO_LONGER_SHARED : 'Not on this device yet'
	if (document.problem) return PROBLEM_WORDS[document.problem]
	const { current } = document
	return (
		current &&
		`${current.number > 1 ? `Version ${current.number} · ` : ''}${wordFile(current)}`
	)
}

export function ShareCardRow({
	named,
	document,
	answered,
	disabled,
	own
}: ShareCardRowProps) {
	const { open } = useAppNavigation()
	const isKnown = useAppSelector(state => selectIsKnown(state, named.id))
	const look = cardLook(own)
	const title = document?.current ? document.title : named.title
	const purpose = purposeOf({ id: named.id, title }, answered)

	return (
		<Touchable
			disabled={disabled}
			className={cn(
				look.tile,
				'flex-row items-center gap-2.5 px-2.5 py-2 web:text-left'
			)}
			onPress={() => open('Document', { id: named.id })}
		>
			<DocumentThumbnail document={document} className='h-9 w-7' />
			<View className='flex-1'>
				{purpose !== '' && (
					<Text variant='tiny' tone={look.detail} numberOfLines={1}>
						{purpose}
					</Text>
				)}
				<Text
					variant='label'
					tone={document ? look.text : look.detail}
					numberOfLines={1}
				>
					{title}
				</Text>
				<Text variant='tiny' tone={look.detail} numberOfLines={1}>
					{wordState(document, isKnown)}
				</Text>
			</View>
			{document && (
				<Icon icon={ChevronRight} tone={look.detail} size={18} />
			)}
		</Touchable>
	)
}
