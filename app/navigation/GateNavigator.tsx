import {
	type LinkingOptions,
	type ParamListBase,
	findFocusedRoute
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { AddressProvider } from '@/providers/AddressProvider'

import { Container } from './Container'
import type { GateRoute } from './gate.routes'

const Stack = createNativeStackNavigator()

interface GateNavigatorProps {
	screens: GateRoute[]
	destination: string
}

/** The screens on the way to an open session. */
export function GateNavigator({ screens, destination }: GateNavigatorProps) {
	const linking: LinkingOptions<ParamListBase> = {
		prefixes: [],
		getInitialURL: () => null,
		getStateFromPath: address => ({
			routes: screens
				.filter(({ path }) => !path || path === address)
				.map(({ name }) => ({ name }))
		}),
		getPathFromState: state =>
			screens.find(({ name }) => name === findFocusedRoute(state)?.name)
				?.path ?? destination
	}

	return (
		<AddressProvider>
			<Container linking={linking}>
				<Stack.Navigator screenOptions={{ headerShown: false }}>
					{screens.map(({ name, component }) => (
						<Stack.Screen
							key={name}
							name={name}
							component={component}
						/>
					))}
				</Stack.Navigator>
			</Container>
		</AddressProvider>
	)
}
