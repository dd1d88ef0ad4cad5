import type { Bytes } from '@/libs/bytes'

import type { Subscribe } from '../subscribe.interface'

export interface AppPresence {
	/** False in the background, or in a hidden tab. */
	isActive(): boolean
	onChange: Subscribe<boolean>
}

/** Lets one browser tab at a time use the device's storage. A phone app is always alone. */
export interface InstanceGuard {
	/**
	 * Resolves to false if another tab is active, unless `takeOver` asks that
	 * tab to step aside. A tab that is asked lets go once `stepAside` resolves.
	 */
	claim(options: {
		takeOver: boolean
		stepAside: () => Promise<void>
	}): Promise<boolean>
}

/** Keeps one small secret that only the fingerprint or face check releases. */
export interface Biometrics {
	isAvailable(): Promise<boolean>
	/** Resolves to false if the user or the system refused. */
	guard(secret: Bytes): Promise<boolean>
	/** Shows the prompt. Resolves to null on a cancel or any failure. */
	release(): Promise<Bytes | null>
	forget(): Promise<void>
}

export interface Clipboard {
	copy(text: string): Promise<void>
}

export type NotifierPermission =
	'granted' | 'denied' | 'unasked' | 'unsupported'

/** System notifications, which never hold content. */
export interface Notifier {
	permission(): NotifierPermission
	ask(): Promise<NotifierPermission>
	show(text: string, onOpen: () => void): void
}

/** Each method returns the function that ends its protection. */
export interface ScreenGuard {
	blockCapture(): () => void
	hideInSwitcher(): () => void
}

export interface SystemLinks {
	/** Opens an http, https or mailto address outside the app. */
	open(url: string): Promise<void>
	/** Opens the app's page in the system settings. Browsers have none. */
	openSettings?: () => Promise<void>
}
