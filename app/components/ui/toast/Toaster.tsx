import CircleAlert from 'lucide-react-native/icons/circle-alert'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'

import { useAction } from '@/hooks/useAction'
import { useIsWide } from '@/hooks/useIsWide'

import { cn } from '@/utils/cn'

import { Button } from '../button/Button'
import { IconButton } from '../button/IconButton'
import { Icon } from '../icon/Icon'
import { Text } from '../text/Text'
import type { ToastContent } from './toast'

/** Clears the tab bar, the composer and a form's main button. */
const LIFT = 84
/** Clears the header. */
const DROP = 64

function ToastCard({ message, detail, action, isError }: ToastContent) {
	const isWide = useIsWide()
	const [act] = useAction(() => {
		Toast.hide()
		return action?.onPress()
	})

	return (
		<View
			role={isError ? 'alert' : 'status'}
			className={cn(
				'flex-row items-center rounded-2xl border border-edge/40 bg-raised pl-4 pr-1 web:shadow-xl',
				// Over the list, where it covers nothing that is being read.
				isWide ? 'ml-[216px] w-[328px] self-start' : 'w-[92%] max-w-md'
			)}
		>
			<View className='flex-1 flex-row items-center gap-2.5 py-3 pr-2'>
				{isError && <Icon icon={CircleAlert} tone='danger' />}
				<View className='shrink'>
					<Text
						variant={detail ? 'label' : 'body'}
						numberOfLines={detail ? 1 : 8}
					>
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
	const { top, bottom } = useSafeAreaInsets()
	return (
		<Toast
			config={CONFIG}
			type='card'
			topOffset={top + DROP}
			bottomOffset={bottom + LIFT}
		/>
	)
}
