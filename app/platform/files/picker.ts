import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'

import { discard } from '../storage/disk'
import type { FilePicker } from './files.interface'
import { copyAllIn, sweepPlainCopies } from './plain-copies'

export const filePicker: FilePicker = {
	async pick({ multiple }) {
		// The library would copy each file before anyone had looked at its size.
		const { assets } = await getDocumentAsync({
			multiple,
			copyToCacheDirectory: false
		})
		const batch = await copyAllIn(assets ?? [])
		// iOS hands over copies. Android hands over the user's originals.
		if (Platform.OS === 'ios')
			assets?.forEach(({ uri }) => discard(new File(uri)))
		return batch
	},
	sweep: async () => sweepPlainCopies()
}
