import type {
	NavigationContainerRef,
	NavigationState,
	ParamListBase
} from '@react-navigation/native'
import { Keyboard } from 'react-native'

import type { Destination, TabName } from './navigation.interface'
import { isRailScreen } from './rail.data'

type Root = NavigationContainerRef<ParamListBase>

interface Stacked {
	name: string
	key?: string
	params?: object
}

/** The lowest screen of each tab's stack: the idle detail pane, or nothing on a narrow screen. */
export const BASE = 'Base'

export const idOf = (params?: object) =>
	params && 'id' in params ? String(params.id) : undefined

/** Shows a tab, with whatever `change` makes of the screens stacked in it. */
function restack(
	root: Root,
	tab: TabName,
	change: (stacked: Stacked[], wasShown: boolean) => Stacked[]
) {
	const state = root.getRootState()
	if (!state) return
	const wasShown = state.routes[state.index]?.name === tab
	const routes = state.routes.map(route => {
		if (route.name !== tab) return route
		const [base = { name: BASE }, ...stacked] = route.state?.routes ?? []
		return {
			...route,
			state: {
				key: route.state?.key,
				routes: [base, ...change(stacked, wasShown)]
			}
		}
	})
	Keyboard.dismiss()
	// The tab's navigator fills in what its new state leaves out.
	root.resetRoot({ ...state, routes } as NavigationState)
	if (!wasShown) root.navigate(tab)
}

/** Makes a screen the only one over a tab's list. If it was already the lowest, it keeps its state. */
export const showScreen = (
	root: Root,
	tab: TabName,
	...[name, params]: Destination
) =>
	restack(root, tab, ([lowest]) => {
		const isSame =
			lowest?.name === name &&
			idOf(params) !== undefined &&
			idOf(lowest.params) === idOf(params)
		return [{ name, params, key: isSame ? lowest.key : undefined }]
	})

/** Returns to where the user was in a tab or, if they are there already, to its list. */
export const showTab = (root: Root, tab: TabName, keepsPlace: boolean) =>
	restack(root, tab, (stacked, wasShown) => {
		const detour = stacked.findIndex(route => isRailScreen(route.name))
		if (!keepsPlace || (wasShown && detour < 0)) return []
		return detour < 0 ? stacked : stacked.slice(0, detour)
	})
