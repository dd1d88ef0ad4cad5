import { getLocales } from 'expo-localization'

import type { ByteSource } from '@/libs/bytes'
import { usualPaperSize } from '@/libs/pdf/layout'
import { THUMBNAIL_SIZE } from '@/libs/scan/quality'

import { createDeveloper } from './developer'
import type { Imaging, Thumbnail } from './imaging.interface'
import { photoSources } from './photo-sources'

export function createImaging({
	pdfThumbnail
}: {
	pdfThumbnail(file: ByteSource, longSide: number): Promise<Thumbnail | null>
}): Imaging {
	const developer = createDeveloper()
	const shrink: Imaging['shrink'] = async (file, ...size) =>
		developer.shrink(await developer.admit(file), ...size)

	return {
		...photoSources,
		...developer,
		shrink,
		paperSize: () => usualPaperSize(getLocales()[0].regionCode),

		async thumbnail(file, type) {
			if (type === 'application/pdf')
				return pdfThumbnail(file, THUMBNAIL_SIZE)
			if (!type.startsWith('image/')) return null
			return shrink(await file.read(0, file.size), THUMBNAIL_SIZE).then(
				({ jpeg }) => ({ jpeg }),
				() => null
			)
		}
	}
}
