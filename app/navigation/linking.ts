import {
	type InitialState,
	type LinkingOptions,
	type ParamListBase,
	findFocusedRoute,
	getPathFromState,
	getStateFromPath
} from '@react-navigation/native'
import { idSchema } from '@waxfold/protocol'

import { ROUTES, TABS } from './routes.data'
import { BASE, idOf } from './stacks'

const FLAT = {
	path: 'app',
	screens: Object.fromEntries([
		...TABS.map(({ name, path }) => [name, { path }] as const),
		...Object.entries(ROUTES).map(
			([name, { path, parse }]) => [name, { path, parse }] as const
		)
	])
}

const screenAt = (path: string) =>
	(getStateFromPath(path, FLAT)?.routes ?? [])
		.filter(
			({ name, params }) =>
				name in ROUTES &&
				idSchema.optional().safeParse(idOf(params)).success
		)
		.map(({ name, params }) => ({ name, params }))

/** An address opens its screen over those of its parent paths, in the tab that it begins with. */
export function placeAt(path = '/app') {
	const tab = TABS.find(tab => path.startsWith(`/app/${tab.path}`)) ?? TABS[0]
	const parents = [...path.replace(/\/*(\?.*)?$/, '').matchAll(/\//g)].map(
		slash => path.slice(0, slash.index)
	)
	const stacked = [...parents, path].flatMap(screenAt)
	return {
		routes: [
			{ name: tab.name, state: { routes: [{ name: BASE }, ...stacked] } }
		]
	}
}

export function pathOf(place: InitialState) {
	const top = findFocusedRoute(place)
	const tab = place.routes[place.index ?? 0] ?? TABS[0]
	const route =
		top && top.name in ROUTES
			? { name: top.name, params: top.params }
			: { name: tab.name }
	return getPathFromState({ routes: [route] }, FLAT)
}

/** The part of a web address or a phone's deep link from /app on. A share's signal has none. */
export const appPathIn = (url: string | null) =>
	/^(?:https?:\/\/[^/]+|[\w+.-]+:\/*)\/(app\/[^#]*)/
		.exec(url ?? '')?.[1]
		?.replace(/^/, '/')

export const linking: LinkingOptions<ParamListBase> = {
	prefixes: ['waxfold://'],
	getInitialURL: () => null,
	filter: url => appPathIn(url) !== undefined,
	getStateFromPath: path => placeAt(path.replace(/^\/*/, '/')),
	getPathFromState: pathOf
}
