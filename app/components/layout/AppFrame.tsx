import { type PropsWithChildren, useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useGate } from '@/hooks/useGate'
import { useServices } from '@/hooks/useServices'

import { Boundary } from './Boundary'

/** Keeps everything clear of the status bar and notches, and out of the app switcher while the lock is on. */
export function AppFrame({ children }: PropsWithChildren) {
	const { screenGuard } = useServices().platform
	const { lockEnabled } = useGate()
	const { top, left, right } = useSafeAreaInsets()

	useEffect(
		() => (lockEnabled ? screenGuard.hideInSwitcher() : undefined),
		[lockEnabled, screenGuard]
	)

	return (
		<View
			className='flex-1 overflow-hidden bg-canvas'
			style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
		>
			<Boundary>{children}</Boundary>
		</View>
	)
}
