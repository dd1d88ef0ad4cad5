import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/ui/button/Button'
import { ProgressBar } from '@/components/ui/progress/ProgressBar'
import { Text } from '@/components/ui/text/Text'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

export function TaskCards() {
	const { tasks } = useSession()
	const running = useAppSelector(state => state.tasks)
	const { bottom } = useSafeAreaInsets()

	return (
		<View
			className='absolute bottom-20 w-[92%] max-w-sm gap-2 self-center'
			style={{ marginBottom: bottom }}
		>
			{Object.values(running).map(({ id, label, fraction }) => (
				<View
					key={id}
					role='status'
					className='flex-row items-center gap-3 rounded-2xl border border-edge/40 bg-surface py-2 pl-4 pr-2 web:shadow-xl'
				>
					<View className='flex-1 gap-1.5'>
						<Text variant='label' numberOfLines={1}>
							{label}
						</Text>
						<ProgressBar label={label} value={fraction} />
					</View>
					<Button
						label='Cancel'
						variant='link'
						onPress={() => tasks.cancel(id)}
					/>
				</View>
			))}
		</View>
	)
}
