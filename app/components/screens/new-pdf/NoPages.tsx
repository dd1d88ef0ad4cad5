import ScanLine from 'lucide-react-native/icons/scan-line'
import { Platform, View } from 'react-native'

import { EmptyState } from '@/components/ui/state/EmptyState'
import { useIsWide } from '@/hooks/useIsWide'

export function NoPages() {
	const hasDesktop = useIsWide() && Platform.OS === 'web'
	const ways = hasDesktop
		? 'Take, choose, drop or paste photos of paper.'
		: 'Take or choose photos of paper.'
	return (
		<View className='rounded-2xl bg-surface py-2'>
			<EmptyState
				icon={ScanLine}
				title='No pages yet'
				message={`${ways} Each page is found, straightened and cleaned on this device.`}
			/>
		</View>
	)
}
