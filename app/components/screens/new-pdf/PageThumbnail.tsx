import { Image, View } from 'react-native'

import { Spinner } from '@/components/ui/progress/Spinner'

import { flatSize } from '@/libs/scan/page-edit'
import { scaleSize, scaleToFit } from '@/libs/scan/size'
import type { DraftPage } from '@/store/scan/scan.interface'

import { jpegSource } from './jpeg-source'

export const THUMBNAIL = { width: 54, height: 72 }

export function PageThumbnail({ page: { scan } }: { page: DraftPage }) {
	if (!scan)
		return (
			<View
				className='items-center justify-center rounded bg-raised'
				style={THUMBNAIL}
			>
				<Spinner tone='soft' />
			</View>
		)

	const size = flatSize(scan.size, scan.print.edit)
	return (
		<View
			aria-hidden
			className='items-center justify-center'
			style={THUMBNAIL}
		>
			<Image
				source={jpegSource(scan.print.thumbnail)}
				fadeDuration={0}
				className='rounded border border-line'
				style={scaleSize(size, scaleToFit(size, THUMBNAIL))}
			/>
		</View>
	)
}
