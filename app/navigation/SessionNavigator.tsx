import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { SessionBanners } from '@/components/layout/SessionBanners'
import { Rail } from '@/components/layout/tabs/Rail'
import { useIsWide } from '@/hooks/useIsWide'

import { TabStack } from './TabStack'
import { TABS } from './routes.data'

const Tabs = createBottomTabNavigator()

export function SessionNavigator() {
	const isWide = useIsWide()
	return (
		<>
			<SessionBanners />
			<Tabs.Navigator
				backBehavior='fullHistory'
				screenOptions={{ headerShown: false, tabBarPosition: 'left' }}
				// A narrow screen's bar is under each list, where stacked screens slide over it.
				tabBar={props => isWide && <Rail {...props} />}
			>
				{TABS.map(tab => (
					<Tabs.Screen key={tab.name} name={tab.name}>
						{() => <TabStack tab={tab} />}
					</Tabs.Screen>
				))}
			</Tabs.Navigator>
			{TABS.map(
				({ name, Companion }) => Companion && <Companion key={name} />
			)}
		</>
	)
}
