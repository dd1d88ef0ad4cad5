import CircleAlert from 'lucide-react-native/icons/circle-alert'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'

import { useAction } from '@/hooks/useAction'

import { Button } from '../button/Button'
import { IconButton } from '../button/IconButton'
import { Icon } from '../icon/Icon'
import { Text } from '../text/Text'
import type { ToastContent } from './toast'

/** Clears the tab bar, the composer and a form's main button. */
const LIFT = 84

function ToastCard({ message, detail, action, isError }: ToastContent) {
	const [act] = useAction(() => {
		Toast.hide()
		return action?.onPress()
	})

	return (
		<View
			role={isError ? 'alert' : 'status'}
			className='max-w-[92%] flex-row items-center rounded-2xl border border-edge/40 bg-raised pl-4 pr-1 web:shadow-xl sm:max-w-md'
		>
			<View className='shrink flex-row items-center gap-2.5 py-3 pr-2'>
				{isError && <Icon icon={CircleAlert} tone='danger' />}
				<View className='shrink'>
					<Text variant={detail ? 'label' : 'body'} numberOfLines={8}>
						{message}
					</Text>
					{!!detail && (
						<Text variant='caption' tone='soft' numberOfLines={2}>
							{detail}
						</Text>
					)}
				</View>
			</View>
			{action && (
				<Button label={action.label} variant='link' onPress={act} />
			)}
			<IconButton
				label='Dismiss'
				icon={X}
				size={18}
				onPress={() => Toast.hide()}
			/>
		</View>
	)
}

// The library only moves a hidden toast off the screen, where the keyboard would still reach it.
const CONFIG = {
	card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
		isVisible && <ToastCard {...props} />
}

export function Toaster() {
	const { bottom } = useSafeAreaInsets()
	return (
		<Toast
			config={CONFIG}
			type='card'
			position='bottom'
			bottomOffset={bottom + LIFT}
		/>
	)
}
