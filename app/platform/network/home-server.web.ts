import type { HomeServer } from './network.interface'

export const homeServer: HomeServer = {
	url: window.location.origin,
	secure: window.isSecureContext,
	openOther: url => window.location.assign(url)
}
