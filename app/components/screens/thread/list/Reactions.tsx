import { View } from 'react-native'

import { Text } from '@/components/ui/text/Text'
import { Touchable } from '@/components/ui/touchable/Touchable'
import { useAction } from '@/hooks/useAction'
import { useSession } from '@/hooks/useSession'

import { reactionOf } from '@/libs/messages/entries'
import type { ShownMessage } from '@/store/threads/messages.selectors'
import { cn } from '@/utils/cn'

import { useThreadControls } from '../thread.context'

interface ReactionsProps {
	message: ShownMessage
	own: boolean
	canWrite: boolean
}

export function Reactions({ message, own, canWrite }: ReactionsProps) {
	const { id } = useThreadControls()
	const { me, threads } = useSession()
	const mine = reactionOf(message, me.id)
	const [toggle] = useAction((emoji: string) =>
		threads.react(id, message, emoji === mine ? null : emoji)
	)
	if (message.reactions.length === 0) return null

	return (
		<View
			className={cn(
				'-mb-1.5 -mt-1.5 flex-row flex-wrap gap-x-1',
				own && 'justify-end'
			)}
		>
			{message.reactions.map(({ emoji, user_ids: { length } }) => (
				<Touchable
					key={emoji}
					aria-label={`${emoji} ${length}${emoji === mine ? ', with yours' : ''}`}
					disabled={!canWrite}
					className='h-11 min-w-11 justify-center rounded-full'
					onPress={() => toggle(emoji)}
				>
					<View
						className={cn(
							'flex-row items-center justify-center gap-1 rounded-full border bg-surface px-2 py-[3px]',
							emoji === mine ? 'border-link' : 'border-line'
						)}
					>
						<Text variant='caption'>{emoji}</Text>
						<Text
							variant='tiny'
							tone={emoji === mine ? 'link' : 'soft'}
							className='font-medium'
						>
							{length}
						</Text>
					</View>
				</Touchable>
			))}
		</View>
	)
}
