import { View } from 'react-native'

import { COLUMN } from '@/components/layout/FormScreen'
import { Button } from '@/components/ui/button/Button'
import { Text } from '@/components/ui/text/Text'
import { useAction } from '@/hooks/useAction'
import { useSession } from '@/hooks/useSession'

import type { ThreadView } from '@/store/threads/threads.selectors'
import { cn } from '@/utils/cn'

function wordState({
	title,
	peer,
	requester,
	active,
	blocked,
	broken
}: ThreadView) {
	if (!active) return 'You are no longer a member of this group.'
	if (blocked) return `You have blocked ${(peer ?? requester)?.display_name}.`
	if (broken)
		return 'The server sent a member list that could not be verified, so nothing can be sent. Tell its administrator.'
	if (!requester) return `${title} has deleted their account.`
	const wish = peer ? 'wants to write to you' : 'added you to this group'
	return `${requester.display_name} (${requester.email}) is not a contact, and ${wish}. Until you accept, they cannot tell that you have read their messages, only whether you open a document.`
}

/** Takes the composer's place in a request, and wherever the user cannot write. */
export function ClosedFooter({ thread }: { thread: ThreadView }) {
	const { id, peer, requester, blocked } = thread
	const { contacts, threads } = useSession()
	const [accept] = useAction(() => threads.acceptRequest(id))
	const [block] = useAction(() => threads.blockRequest(id))
	const [unblock] = useAction(contacts.add)

	return (
		<View className='border-t border-line bg-surface py-4'>
			<View className={cn(COLUMN, 'gap-3')}>
				<Text
					role='status'
					variant='caption'
					tone='soft'
					className='text-center'
				>
					{wordState(thread)}
				</Text>
				{blocked && peer && (
					<Button
						label='Unblock'
						variant='quiet'
						onPress={() => unblock(peer)}
					/>
				)}
				{!blocked && requester && (
					<View className='flex-row gap-3'>
						<Button
							label='Block'
							variant='danger'
							className='flex-1'
							onPress={() => block()}
						/>
						<Button
							label='Accept'
							className='flex-1'
							onPress={() => accept()}
						/>
					</View>
				)}
			</View>
		</View>
	)
}
