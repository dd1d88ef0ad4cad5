import { getDocumentAsync } from 'expo-document-picker'

import { pickedFile } from './blob.web'
import type { FilePicker } from './files.interface'

export const filePicker: FilePicker = {
	async pick({ multiple }) {
		const { assets, output } = await getDocumentAsync({
			multiple,
			base64: false
		})
		assets?.forEach(({ uri }) => URL.revokeObjectURL(uri))
		return { files: Array.from(output ?? [], pickedFile), problems: [] }
	},
	// A browser reads the originals, so there are no copies.
	sweep: async () => {}
}
