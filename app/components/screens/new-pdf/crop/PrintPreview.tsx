import { Image, View } from 'react-native'

import { Banner } from '@/components/ui/banner/Banner'
import { Spinner } from '@/components/ui/progress/Spinner'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import type { Scan } from '@/store/scan/scan.interface'
import { selectIsPrinted } from '@/store/scan/scan.selectors'

import { usePicture } from './usePicture'

/** The very JPEG that Save puts into the PDF. */
export function PrintPreview({ scan }: { scan: Scan }) {
	const { file, source, problem } = usePicture(
		scan.print.file,
		useSession().scan.readPrint
	)
	const isCurrent =
		useAppSelector(state => selectIsPrinted(state, scan)) &&
		file === scan.print.file

	return (
		<View className='flex-1 justify-center p-4'>
			{problem && <Banner message={problem} />}
			{source && (
				<Image
					accessible
					accessibilityLabel='Preview'
					source={source}
					resizeMode='contain'
					fadeDuration={0}
					className='flex-1'
				/>
			)}
			{!isCurrent && (
				<View className='absolute self-center rounded-full bg-surface p-2'>
					<Spinner label='Updating the preview' />
				</View>
			)}
		</View>
	)
}
