import { setStringAsync } from 'expo-clipboard'

import { UserError } from '@/utils/user-error'

import type { Clipboard } from './device.interface'

export const clipboard: Clipboard = {
	async copy(text) {
		if (!(await setStringAsync(text)))
			throw new UserError(
				'The text could not be copied. Allow Waxfold to use the clipboard and try again.'
			)
	}
}
