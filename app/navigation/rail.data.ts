import Contact from 'lucide-react-native/icons/contact'
import Settings from 'lucide-react-native/icons/settings'

/** Stacked screens that the rail offers as places of their own. */
export const RAIL_SCREENS = [
	{ name: 'Contacts', icon: Contact },
	{ name: 'Settings', icon: Settings }
] as const

export const isRailScreen = (name: string) =>
	RAIL_SCREENS.some(screen => screen.name === name)
