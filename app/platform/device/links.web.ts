import type { SystemLinks } from './device.interface'
import { outsideAddress } from './outside-address'

export const links: SystemLinks = {
	open: async url =>
		void window.open(outsideAddress(url), '_blank', 'noopener,noreferrer')
}
