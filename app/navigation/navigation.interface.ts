import type { LucideIcon } from 'lucide-react-native'
import type { ComponentType, ReactNode } from 'react'

import type { RootState } from '@/store/store'

import type { AccountParams } from './account.routes'
import type { DocumentParams } from './documents.routes'
import type { ScanParams } from './scan.routes'
import type { ThreadParams } from './threads.routes'

/** Every stacked screen. Parameters go into the address, so they hold only ids, never titles or text. */
type ScreenParams = AccountParams & DocumentParams & ScanParams & ThreadParams

export type ScreenName = keyof ScreenParams
export type TabName = 'Documents' | 'Messages'

/** A screen's name, with its parameters where it needs them. */
export type Destination = {
	[Name in ScreenName]: undefined extends ScreenParams[Name]
		? [name: Name, params?: ScreenParams[Name]]
		: [name: Name, params: ScreenParams[Name]]
}[ScreenName]

export interface ScreenProps<Name extends ScreenName> {
	route: { params: ScreenParams[Name] }
}

export interface RouteData<Params = never> {
	/** Under /app. Parameters that it does not name go into the query. */
	path: string
	component: (props: { route: { params: Params } }) => ReactNode
	/** Reads the parameters that are not strings back from an address. */
	parse?: Record<string, (text: string) => unknown>
	/** Takes the list's room too on a wide screen. */
	coversList?: boolean
	/** For a screen whose own drags start at the edge. */
	noSwipeBack?: boolean
}

export type RouteTable<Params> = {
	[Name in keyof Params]: RouteData<Params[Name]>
}

export interface TabData {
	name: TabName
	path: string
	icon: LucideIcon
	List: ComponentType
	/** What the detail pane says while nothing is open. */
	idle: { title: string; message: string }
	selectBadge?: (state: RootState) => number
	/** Mounted over the screens for the whole session, whichever tab is shown. */
	Companion?: ComponentType
}
