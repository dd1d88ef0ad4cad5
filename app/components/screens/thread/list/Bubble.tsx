import Forward from 'lucide-react-native/icons/forward'
import { type GestureResponderEvent, Pressable, View } from 'react-native'

import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'
import { Touchable } from '@/components/ui/touchable/Touchable'
import { onRightClick } from '@/components/ui/touchable/browser-events'
import { useAppSelector } from '@/hooks/useAppSelector'

import { isCard, previewOf } from '@/libs/messages/entries'
import type { ShownMessage } from '@/store/threads/messages.selectors'
import { selectName } from '@/store/threads/threads.selectors'
import { cn } from '@/utils/cn'

import { DocumentCard } from '../../share/DocumentCard'
import { hasMouse } from '../pointer'
import { useThreadControls } from '../thread.context'
import { MessageMeta } from './MessageMeta'
import { MessageText } from './MessageText'
import { Quote } from './Quote'

interface BubbleProps {
	message: ShownMessage
	own: boolean
	first: boolean
	inGroup: boolean
	readers: number
	onMenu?: (event?: GestureResponderEvent) => void
}

const NAME_TONES = ['ok', 'link'] as const

function SenderName({ id }: { id: string }) {
	const name = useAppSelector(state => selectName(state, id))
	return (
		<Text
			variant='caption'
			tone={NAME_TONES[id.charCodeAt(0) % NAME_TONES.length]}
			numberOfLines={1}
			className='font-medium'
		>
			{name}
		</Text>
	)
}

export function Bubble({
	message,
	own,
	first,
	inGroup,
	readers,
	onMenu
}: BubbleProps) {
	const { id, jumpTo } = useThreadControls()
	const { body } = message
	const onBrand = own && body.type !== 'absent'
	const quiet = onBrand ? 'white' : 'soft'
	const quoted = body.type === 'text' ? body.reply_to : undefined
	const meta = (
		<MessageMeta
			message={message}
			onBrand={onBrand}
			inGroup={inGroup}
			readers={readers}
			onMenu={onMenu}
		/>
	)

	return (
		<Pressable
			accessible={false}
			tabIndex={-1}
			onLongPress={onMenu}
			{...(onMenu && onRightClick(onMenu))}
			className={cn(
				'max-w-[560px] shrink gap-1 rounded-2xl px-3 py-2 web:cursor-auto',
				onBrand ? 'bg-brand' : 'bg-surface',
				own ? 'rounded-br' : 'rounded-bl',
				!first && (own ? 'rounded-tr' : 'rounded-tl'),

				!hasMouse && 'web:select-none'
			)}
		>
			{inGroup && first && !own && <SenderName id={message.sender_id} />}
			{body.type === 'text' && body.forwarded && (
				<View className='flex-row items-center gap-1'>
					<Icon icon={Forward} tone={quiet} size={13} />
					<Text variant='tiny' tone={quiet}>
						Forwarded
					</Text>
				</View>
			)}
			{quoted && (
				<Touchable
					onPress={() => jumpTo(quoted.number)}
					onLongPress={onMenu}
				>
					<Quote target={quoted} onBrand={onBrand} />
				</Touchable>
			)}
			{isCard(body) ? (
				<DocumentCard
					key={message.id}
					threadId={id}
					message={{ ...message, body }}
					own={own}
					pending={!!message.queued}
				>
					{meta}
				</DocumentCard>
			) : (
				<View className='flex-row flex-wrap items-end justify-end gap-x-2'>
					{body.type === 'text' && (
						<MessageText text={body.text} onBrand={onBrand} />
					)}
					{body.type === 'absent' && (
						<Text tone='soft' className='shrink grow italic'>
							{previewOf(body)}
						</Text>
					)}
					{meta}
				</View>
			)}
		</Pressable>
	)
}
