import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { memo, useCallback } from 'react'
import { Platform, View } from 'react-native'

import { IconButton } from '@/components/ui/button/IconButton'
import { CheckMark } from '@/components/ui/checkbox/CheckMark'
import { Text } from '@/components/ui/text/Text'
import { Touchable } from '@/components/ui/touchable/Touchable'
import { useSession } from '@/hooks/useSession'

import { previewOf } from '@/libs/messages/entries'
import type { ShownMessage } from '@/store/threads/messages.selectors'
import { cn } from '@/utils/cn'

import { RetryButtons } from '../RetryButtons'
import { useThreadControls } from '../thread.context'
import { useMessageMenu } from '../toolbar/useMessageMenu'
import { Bubble } from './Bubble'
import { Reactions } from './Reactions'
import { SwipeToReply } from './SwipeToReply'

interface MessageRowProps {
	message: ShownMessage
	first: boolean
	inGroup: boolean
	canWrite: boolean
	readers: number
	highlighted: boolean
	/** Set while messages are being selected. */
	checked?: boolean
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
	const { message, first, canWrite, highlighted, checked } = props
	const { reply, toggleSelected } = useThreadControls()
	const openMenu = useMessageMenu(message, canWrite)
	const onReply = useCallback(() => reply(message), [message, reply])
	const own = message.sender_id === useSession().me.id
	const hasMenu = message.body.type !== 'absent'
	const isSent = hasMenu && !message.queued
	const isSelecting = checked !== undefined

	return (
		<View className={first ? 'pt-2' : 'pt-0.5'}>
			<SwipeToReply
				onReply={
					canWrite && isSent && !isSelecting ? onReply : undefined
				}
			>
				<View
					className={cn(
						'px-4',
						isSelecting && 'pl-12',
						highlighted || checked ? 'bg-link/15' : 'bg-link/0'
					)}
				>
					<View
						className={cn(
							'items-center',
							own ? 'flex-row-reverse' : 'flex-row'
						)}
					>
						<Bubble
							{...props}
							own={own}
							onMenu={hasMenu ? openMenu : undefined}
						/>
						{Platform.OS === 'web' && hasMenu && !isSelecting ? (
							<IconButton
								label='Message actions'
								icon={Ellipsis}
								size={18}
								className='on-hover -my-1'
								onPress={openMenu}
							/>
						) : (
							<View className={isSelecting ? 'w-3' : 'w-11'} />
						)}
					</View>
					<Reactions
						message={message}
						own={own}
						canWrite={canWrite}
					/>
					{message.queued?.error && (
						<View
							role='alert'
							className='flex-row flex-wrap items-center justify-end gap-x-1 pl-11'
						>
							<Text
								variant='caption'
								tone='danger'
								className='shrink py-1 text-right'
							>
								{message.queued.error}
							</Text>
							<View className='-mr-2 flex-row'>
								<RetryButtons clientId={message.client_id} />
							</View>
						</View>
					)}
					{isSelecting && isSent && (
						<Touchable
							role='checkbox'
							aria-label={previewOf(message.body)}
							aria-checked={checked}
							className='absolute inset-0 items-start justify-center pl-4'
							onPress={() => toggleSelected(message)}
						>
							<CheckMark checked={checked} />
						</Touchable>
					)}
				</View>
			</SwipeToReply>
		</View>
	)
})
