import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { View } from 'react-native'

import { Logo } from '@/components/ui/icon/Logo'
import { ListRow, type ListRowProps } from '@/components/ui/list/ListRow'
import { Text } from '@/components/ui/text/Text'
import { arrowKeysAmong } from '@/components/ui/touchable/browser-events'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { RAIL_SCREENS, isRailScreen } from '@/navigation/rail.data'
import { TABS } from '@/navigation/routes.data'

import { TabBadge } from './TabBadge'

function RailItem(props: ListRowProps) {
	return (
		<ListRow
			tone={props.current ? 'link' : 'soft'}
			className='px-3'
			{...props}
		/>
	)
}

export function Rail({ state, insets }: BottomTabBarProps) {
	const { open, showTab } = useAppNavigation()
	const focused = state.routes[state.index]
	const stacked = focused?.state?.routes.map(route => route.name) ?? []
	const current = stacked.filter(isRailScreen).pop() ?? focused?.name

	return (
		<View
			role='navigation'
			className='w-[200px] border-r border-line bg-surface px-3'
			style={{ paddingBottom: insets.bottom + 12 }}
		>
			<View className='h-16 flex-row items-center gap-2.5 px-2'>
				<Logo size={30} />
				<Text variant='heading'>Waxfold</Text>
			</View>
			<View
				role='tablist'
				aria-orientation='vertical'
				className='grow gap-0.5 rounded-xl'
				{...arrowKeysAmong('tab')}
			>
				{TABS.map(tab => (
					<RailItem
						key={tab.name}
						role='tab'
						aria-label={tab.name}
						aria-selected={tab.name === current}
						title={tab.name}
						icon={tab.icon}
						current={tab.name === current}
						trailing={<TabBadge tab={tab} />}
						onPress={() => showTab(tab.name)}
					/>
				))}
			</View>
			<View className='gap-0.5 rounded-xl'>
				{RAIL_SCREENS.map(({ name, icon }) => (
					<RailItem
						key={name}
						title={name}
						icon={icon}
						current={name === current}
						onPress={() => open(name)}
					/>
				))}
			</View>
		</View>
	)
}
