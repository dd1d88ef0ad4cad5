import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

export interface MenuItem {
	label: string
	icon?: LucideIcon
	detail?: string
	danger?: boolean
	disabled?: boolean
	/** Set on every item of a menu that chooses one value. */
	checked?: boolean
	/** Runs once the menu has closed. If it fails, a toast says why. */
	onPress: () => unknown
}

export interface MenuData {
	title: string
	/** Leave an item out with `condition && item`. */
	items: readonly (MenuItem | false | null | undefined)[]
	/** Goes above the items, as a row of reactions does. */
	header?: (choose: (action: () => unknown) => void) => ReactNode
}
