import { useCallback } from 'react'
import type { GestureResponderEvent } from 'react-native'

import { Menu } from '@/components/ui/menu/Menu'
import type { MenuData } from '@/components/ui/menu/menu.interface'
import { anchorOf } from '@/components/ui/sheet/anchor'
import { toast } from '@/components/ui/toast/toast'

import { useIsWide } from './useIsWide'
import { useOverlay } from './useOverlay'

/** Opens a sheet or, on a wide screen, a popover where the event happened. */
export function useMenu() {
	const present = useOverlay()
	const isWide = useIsWide()

	return useCallback(
		(menu: MenuData, event?: GestureResponderEvent) => {
			const anchor = isWide && event ? anchorOf(event) : undefined
			present<() => unknown>(close => (
				<Menu {...menu} anchor={anchor} onClose={close} />
			))
				.then(chosen => chosen?.())
				.catch(toast.error)
		},
		[isWide, present]
	)
}
