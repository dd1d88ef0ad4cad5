import {
	CommonActions,
	type NavigationAction,
	NavigationContainerRefContext,
	StackActions,
	useNavigation
} from '@react-navigation/native'
import { use, useMemo } from 'react'

import { ListTabContext } from '@/navigation/navigation.context'
import type { Destination, TabName } from '@/navigation/navigation.interface'
import { showScreen, showTab } from '@/navigation/stacks'

import { useIsWide } from './useIsWide'
import { useProvided } from './useProvided'

/** Works the same in a list, a stacked screen, a dialog and a tab's companion. */
export function useAppNavigation() {
	const root = useProvided(NavigationContainerRefContext)
	const navigation = useNavigation()
	const listTab = use(ListTabContext)
	const isWide = useIsWide()

	return useMemo(() => {
		// Slow work may end after the user has moved on, so name the screen that is meant.
		const onThisScreen = (action: NavigationAction) =>
			navigation.dispatch(state => ({ ...action, target: state.key }))

		return {
			/** Stacks a screen or, from a list, makes it the detail. */
			open: (...to: Destination) =>
				listTab
					? showScreen(root, listTab, ...to)
					: navigation.dispatch(
							CommonActions.navigate(to[0], to[1], { pop: true })
						),
			replace: (...[name, params]: Destination) =>
				onThisScreen(StackActions.popTo(name, params)),
			back: () => onThisScreen(StackActions.pop()),
			/** Goes to a tab, with only this screen over its list. */
			show: (tab: TabName, ...to: Destination) =>
				showScreen(root, tab, ...to),
			showTab: (tab: TabName) => showTab(root, tab, isWide)
		}
	}, [isWide, listTab, navigation, root])
}
