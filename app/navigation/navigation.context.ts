import type { Route } from '@react-navigation/native'
import { createContext } from 'react'

import type { TabName } from './navigation.interface'

/** Within a tab's list, that tab. */
export const ListTabContext = createContext<TabName | null>(null)

/** Within a tab's list, the screen that it has opened beside it. */
export const DetailContext = createContext<Route<string> | undefined>(undefined)

/** Within a tab's list, hides or shows the bar of tabs under it. */
export const HideTabsContext = createContext<
	((hidden: boolean) => void) | null
>(null)

/** Whether a screen was opened straight from a list or the rail. */
export const OutermostContext = createContext(false)
