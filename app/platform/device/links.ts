import { Linking } from 'react-native'

import { UserError } from '@/utils/user-error'

import type { SystemLinks } from './device.interface'
import { outsideAddress } from './outside-address'

export const links: SystemLinks = {
	async open(url) {
		await Linking.openURL(outsideAddress(url)).catch((cause: unknown) => {
			throw new UserError('No app on this phone can open that link.', {
				cause
			})
		})
	},
	openSettings: () => Linking.openSettings()
}
