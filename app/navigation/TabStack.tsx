import {
	type Route,
	useIsFocused,
	useNavigationState
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, PropsWithChildren } from 'react'
import { Platform } from 'react-native'

import { Boundary } from '@/components/layout/Boundary'
import { Pane } from '@/components/layout/Pane'
import { Header } from '@/components/layout/header/Header'
import { TabPanes } from '@/components/layout/tabs/TabPanes'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { closedByEscape } from '@/components/ui/touchable/browser-events'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useIsWide } from '@/hooks/useIsWide'

import { OutermostContext } from './navigation.context'
import type { TabData } from './navigation.interface'
import { isRailScreen } from './rail.data'
import { ROUTES } from './routes.data'
import { BASE, idOf } from './stacks'

const Stack = createNativeStackNavigator()

// In a browser a covered card has no layout, and its lists would lose their place.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card'

function StackedScreen({
	route,
	children
}: PropsWithChildren<{ route: Route<string> }>) {
	const { back } = useAppNavigation()
	const isLowest = useNavigationState(
		state => state.routes[1]?.key === route.key
	)
	return (
		<Pane
			shown={useIsFocused()}
			claimsFocus
			{...closedByEscape(back)}
			className='flex-1 bg-canvas'
		>
			<OutermostContext value={isLowest || isRailScreen(route.name)}>
				<Boundary header={<Header title='Waxfold' />}>
					{children}
				</Boundary>
			</OutermostContext>
		</Pane>
	)
}

function IdlePane({ tab }: { tab: TabData }) {
	const isWide = useIsWide()
	return (
		useIsFocused() &&
		isWide && <EmptyState icon={tab.icon} tone='soft' {...tab.idle} />
	)
}

export function TabStack({ tab }: { tab: TabData }) {
	return (
		<Stack.Navigator
			screenOptions={{ headerShown: false, presentation: PRESENTATION }}
			layout={({ state, children }) => (
				<TabPanes tab={tab} stacked={state.routes.slice(1)}>
					{children}
				</TabPanes>
			)}
		>
			<Stack.Screen name={BASE}>
				{() => <IdlePane tab={tab} />}
			</Stack.Screen>
			{Object.entries(ROUTES).map(
				([name, { component, noSwipeBack }]) => (
					<Stack.Screen
						key={name}
						name={name}
						component={component as ComponentType}
						getId={({ params }) => idOf(params)}
						options={{ gestureEnabled: !noSwipeBack }}
						layout={({ route, children }) => (
							<StackedScreen route={route}>
								{children}
							</StackedScreen>
						)}
					/>
				)
			)}
		</Stack.Navigator>
	)
}
