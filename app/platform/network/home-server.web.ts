import type { HomeServer } from './network.interface'

export const homeServer: HomeServer = {
	url: window.location.origin,
	secure: window.isSecureContext,
	openOther: url => window.location.assign(url),
	keepClientOffline() {
		// Only a build has the worker. Where a browser refuses it, all but the offline start still works.
		if (!__DEV__)
			navigator.serviceWorker?.register('/sw.js').catch(() => {})
	}
}
