import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import Pin from 'lucide-react-native/icons/pin'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'

import type { ShownMessage } from '@/store/threads/messages.selectors'
import { formatTime } from '@/utils/format'

interface MessageMetaProps {
	message: ShownMessage
	onBrand: boolean
	inGroup: boolean
	readers: number
	onMenu?: () => void
}

/** A phone's screen reader has no long press on a bubble, so it finds the menu here. */
const ACTIONS = [{ name: 'activate', label: 'Message actions' }]

function stateOf({ message: { queued }, inGroup, readers }: MessageMetaProps) {
	if (queued?.state === 'failed')
		return { label: 'Not sent', icon: CircleAlert }
	if (queued) return { label: 'Pending', icon: Clock }
	if (readers === 0) return { label: 'Sent', icon: Check }
	return { label: inGroup ? `Read by ${readers}` : 'Read', icon: CheckCheck }
}

/** The time and, on the user's own messages, how far each has come. */
export function MessageMeta(props: MessageMetaProps) {
	const { message, onBrand, onMenu } = props
	const { label, icon } = stateOf(props)
	const tone = onBrand ? 'white' : 'soft'

	return (
		<View
			accessible
			accessibilityActions={ACTIONS}
			onAccessibilityAction={() => onMenu?.()}
			className='flex-row items-center gap-1'
		>
			{message.pinned && <Icon icon={Pin} tone={tone} size={12} />}
			{message.edited && (
				<Text variant='tiny' tone={tone}>
					Edited
				</Text>
			)}
			<Text variant='tiny' tone={tone} className='select-none'>
				{message.queued ? label : formatTime(message.created_at)}
			</Text>
			{onBrand && (
				<View
					{...(!message.queued && {
						role: 'img',
						'aria-label': label
					})}
				>
					<Icon
						icon={icon}
						tone={tone}
						size={message.queued ? 12 : 15}
					/>
				</View>
			)}
		</View>
	)
}
