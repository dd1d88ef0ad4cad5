import { useEffect } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text/Text'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { previewOf } from '@/libs/messages/entries'
import type { Reference } from '@/schemas/message.schema'
import { selectQuoted } from '@/store/threads/messages.selectors'
import { selectName } from '@/store/threads/threads.selectors'
import { cn } from '@/utils/cn'

import { useThreadControls } from '../thread.context'

interface QuoteProps {
	target: Reference
	/** In place of the author's name. */
	label?: string
	onBrand?: boolean
	className?: string
}

/** The quoted message as it stands now, so that it follows edits and deletions. */
export function Quote({ target, label, onBrand, className }: QuoteProps) {
	const { id } = useThreadControls()
	const { history, sync } = useSession()
	const message = useAppSelector(state => selectQuoted(state, id, target))
	const author = useAppSelector(state =>
		selectName(state, target.id.split('/')[0])
	)
	const isMissing = !message

	useEffect(() => {
		if (isMissing) history.peek(id, target.number).catch(sync.report)
	}, [history, id, isMissing, sync, target.number])

	return (
		<View
			className={cn(
				'border-l-[3px] pl-2',
				onBrand ? 'border-white' : 'border-link',
				className
			)}
		>
			<Text
				variant='caption'
				tone={onBrand ? 'white' : 'link'}
				numberOfLines={1}
				className='text-left font-medium'
			>
				{label ?? author}
			</Text>
			<Text
				variant='caption'
				tone={onBrand ? 'white' : 'soft'}
				numberOfLines={1}
				className='text-left'
			>
				{message ? previewOf(message.body) : 'An earlier message'}
			</Text>
		</View>
	)
}
