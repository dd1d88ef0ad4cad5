import type {
	NavigationContainerRef,
	NavigationState,
	ParamListBase
} from '@react-navigation/native'
import { nanoid } from '@reduxjs/toolkit'
import { Keyboard, Platform } from 'react-native'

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

/**
 * Linking adds a browser entry when the tabs' history grows. It undoes one step
 * by popping a screen, and more by restoring the whole place, as a jump needs.
 */
function stepsOf(isJump: boolean, wasShown: boolean) {
	if (Platform.OS === 'web') return isJump ? 2 : 0
	return wasShown ? 0 : 1
}

/** Shows a tab, with whatever `change` makes of the screens stacked in it. */
function restack(
	root: Root,
	tab: TabName,
	change: (stacked: Stacked[], wasShown: boolean) => Stacked[]
) {
	const state = root.getRootState()
	const route = state?.routes.find(({ name }) => name === tab)
	if (!state || !route) return
	const index = state.routes.indexOf(route)
	const wasShown = index === state.index
	const [base = { name: BASE }, ...before] = route.state?.routes ?? []
	const after = change(before, wasShown)
	const swapsDetail = before[0] && after[0] && before[0].key !== after[0].key
	const steps = Array.from(
		{ length: stepsOf(swapsDetail || !wasShown, wasShown) },
		() => ({ type: 'route', key: route.key })
	)
	// The stack keeps its key, or linking would overwrite the browser's entry.
	const stack = {
		...route.state,
		index: after.length,
		routes: [base, ...after]
	}
	Keyboard.dismiss()
	root.resetRoot({
		...state,
		index,
		history: state.history?.concat(steps),
		routes: state.routes.map(other =>
			other === route ? { ...route, state: stack } : other
		)
	} as NavigationState)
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
			(idOf(params)
				? idOf(lowest.params) === idOf(params)
				: !params && !lowest.params)
		return [{ name, params, key: isSame ? lowest.key : nanoid() }]
	})

/** Returns to where the user was in a tab or, if they are there already, to its list. */
export const showTab = (root: Root, tab: TabName, keepsPlace: boolean) =>
	restack(root, tab, (stacked, wasShown) => {
		const detour = stacked.findIndex(route => isRailScreen(route.name))
		if (!keepsPlace || (wasShown && detour < 0)) return []
		return detour < 0 ? stacked : stacked.slice(0, detour)
	})
