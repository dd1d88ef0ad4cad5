import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Lock from 'lucide-react-native/icons/lock'
import { View } from 'react-native'

import { COLUMN } from '@/components/layout/FormScreen'
import { Screen } from '@/components/layout/Screen'
import { Button } from '@/components/ui/button/Button'
import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useIsWide } from '@/hooks/useIsWide'
import type { ScreenProps } from '@/navigation/navigation.interface'

import { draftKey } from '@/services/scan/draft-key'
import { selectDraftPages } from '@/store/scan/scan.selectors'
import { cn } from '@/utils/cn'

import { DraftHeader } from './DraftHeader'
import { IncomingPhotos } from './IncomingPhotos'
import { NoPages } from './NoPages'
import { PdfOptions } from './PdfOptions'
import { PageList } from './pages/PageList'
import { useAddPages } from './useAddPages'
import { useDraftForm } from './useDraftForm'

const NEW_DOCUMENT = {}
/** More pages would push Camera and Photos out of sight, so they move to the foot. */
const SHORT_DRAFT = 3

export function NewPdf({
	route: { params: target = NEW_DOCUMENT }
}: ScreenProps<'NewPdf'>) {
	const draft = draftKey(target)
	const pages = useAppSelector(state => selectDraftPages(state, draft))
	const form = useDraftForm(target)
	const add = useAddPages(target)
	const isWide = useIsWide()
	const isLong = pages.length > SHORT_DRAFT

	const header = (
		<View className={cn('gap-3 pb-3', isWide ? 'pt-6' : 'pt-1')}>
			{!target.documentId && (
				<Field form={form} name='title' label='Title' />
			)}
			{!pages.length && <NoPages />}
		</View>
	)

	const addButtons = [
		{ label: 'Camera', icon: Camera, onPress: () => add.fromCamera() },
		{ label: 'Photos', icon: Images, onPress: () => add.fromPhotos() }
	].map(source => (
		<Button
			key={source.label}
			variant='quiet'
			disabled={form.busy}
			className='grow px-2'
			{...source}
		/>
	))
	const footer = (
		<View className={cn('gap-3 pb-2', pages.length > 0 && 'pt-3')}>
			{!isLong && <View className='flex-row gap-3'>{addButtons}</View>}
			<PdfOptions target={target} />
		</View>
	)

	return (
		<Screen>
			<DraftHeader target={target} />
			<View
				className='flex-1'
				style={{ pointerEvents: form.busy ? 'none' : 'auto' }}
			>
				<PageList
					pages={pages}
					target={target}
					header={header}
					footer={footer}
				/>
			</View>
			<View className={cn(COLUMN, 'gap-2 pb-4 pt-2')}>
				<IncomingPhotos draft={draft} />
				<SubmitButton
					form={form}
					label='Save'
					icon={Lock}
					className='px-2'
					beside={isLong && addButtons}
				/>
			</View>
		</Screen>
	)
}
