import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync
} from 'expo-screen-capture'
import { Platform } from 'react-native'

import type { ScreenGuard } from './device.interface'

const FULL_BLUR = 1

/** A protection that lasts until its last holder lets go. */
function shared(begin: () => Promise<void>, end: () => Promise<void>) {
	const holders = new Set<object>()
	return () => {
		const holder = {}
		if (holders.add(holder).size === 1) void begin()
		return () => {
			if (holders.delete(holder) && !holders.size) void end()
		}
	}
}

const blockCapture = shared(preventScreenCaptureAsync, allowScreenCaptureAsync)

export const screenGuard: ScreenGuard = {
	blockCapture,
	// On Android one window flag does both.
	hideInSwitcher:
		Platform.OS === 'ios'
			? shared(
					() => enableAppSwitcherProtectionAsync(FULL_BLUR),
					disableAppSwitcherProtectionAsync
				)
			: blockCapture
}
