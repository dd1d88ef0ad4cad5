import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ToolButton } from '@/components/ui/toolbar/ToolButton'
import { arrowKeysAmong } from '@/components/ui/touchable/browser-events'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { TabName } from '@/navigation/navigation.interface'
import { TABS } from '@/navigation/routes.data'

import { TabBadge } from './TabBadge'

export function BottomBar({ current }: { current: TabName }) {
	const { showTab } = useAppNavigation()
	const { bottom } = useSafeAreaInsets()

	return (
		<View
			role='tablist'
			className='flex-row border-t border-line bg-surface px-2 pt-1'
			style={{ paddingBottom: Math.max(bottom, 4) }}
			{...arrowKeysAmong('tab')}
		>
			{TABS.map(tab => (
				<ToolButton
					key={tab.name}
					role='tab'
					aria-label={tab.name}
					aria-selected={tab.name === current}
					label={tab.name}
					icon={tab.icon}
					tone={tab.name === current ? 'link' : 'soft'}
					badge={<TabBadge tab={tab} />}
					onPress={() => showTab(tab.name)}
				/>
			))}
		</View>
	)
}
