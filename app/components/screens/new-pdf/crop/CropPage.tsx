import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { useEffect, useEffectEvent, useState } from 'react'
import { ScrollView, View, useWindowDimensions } from 'react-native'

import { Screen } from '@/components/layout/Screen'
import { FloatingNote } from '@/components/ui/banner/FloatingNote'
import { Button } from '@/components/ui/button/Button'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { Text } from '@/components/ui/text/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useEscape } from '@/hooks/useEscape'
import { useIsWide } from '@/hooks/useIsWide'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'

import { draftKey } from '@/services/scan/draft-key'
import { selectDraftPages } from '@/store/scan/scan.selectors'
import { cn } from '@/utils/cn'

import { IncomingPhotos } from '../IncomingPhotos'
import { useAddPages } from '../useAddPages'
import { CropStage } from './CropStage'
import { CropTools } from './CropTools'
import { PageStrip } from './PageStrip'
import { PrintPreview } from './PrintPreview'

/** Edits go straight into the draft, so leaving keeps them, and only Cancel takes them back. */
export function CropPage({ route }: ScreenProps<'CropPage'>) {
	const { page: opened, ...target } = route.params
	const draft = draftKey(target)
	const { scan } = useSession()
	const { replace } = useAppNavigation()
	const add = useAddPages(target)
	const pages = useAppSelector(state => selectDraftPages(state, draft))
	const [chosen, choose] = useState(() =>
		Math.max(
			0,
			pages.findIndex(({ id }) => id === opened)
		)
	)
	const [undoEdits] = useState(() => scan.checkpoint(draft))
	const [previewing, setPreviewing] = useState(false)
	const isWide = useIsWide()
	const { width, height } = useWindowDimensions()
	const sideBySide = isWide || width > height
	const index = Math.min(chosen, pages.length - 1)
	const page = pages[index]

	const leave = () => replace('NewPdf', target)
	const leaveEmpty = useEffectEvent(leave)
	useEscape(leave)
	useEffect(() => {
		if (!page) leaveEmpty()
	}, [page])
	if (!page) return null

	return (
		<Screen>
			<View className='min-h-14 flex-row items-center px-2'>
				<Button
					label='Cancel'
					variant='plain'
					onPress={() => {
						undoEdits()
						leave()
					}}
				/>
				<Text
					role='heading'
					aria-level={1}
					variant='heading'
					className='flex-1 text-center'
				>
					Page {index + 1} of {pages.length}
				</Text>
				<Button
					label='Done'
					variant='link'
					onPress={() => {
						scan.markChecked(page.id)
						leave()
					}}
				/>
			</View>
			<View
				className={cn(
					'flex-1 px-4 pb-3',
					sideBySide ? 'flex-row gap-4' : 'gap-1'
				)}
			>
				<View key={page.id} className='flex-1 rounded-2xl bg-scrim'>
					{!page.scan ? (
						<LoadingState label='Finding the page' />
					) : previewing && !isWide ? (
						<PrintPreview scan={page.scan} />
					) : (
						<CropStage page={page} scan={page.scan} />
					)}
					{page.scan?.unchecked && !previewing && (
						<FloatingNote
							icon={WandSparkles}
							message='Try Auto, or drag the corners'
							className='bottom-14'
						/>
					)}
				</View>
				<ScrollView
					className={cn('grow-0', sideBySide && 'w-[340px]')}
					contentContainerClassName='grow gap-1'
					alwaysBounceVertical={false}
				>
					{isWide && (
						<View
							key={page.id}
							className='min-h-40 flex-1 rounded-2xl bg-raised'
						>
							{page.scan && <PrintPreview scan={page.scan} />}
						</View>
					)}
					<CropTools
						page={page}
						pages={pages}
						previewing={isWide ? undefined : previewing}
						onPreview={setPreviewing}
						onRetake={event => add.fromEither(event, page.id)}
					/>
					<View className='gap-2'>
						<IncomingPhotos draft={draft} />
						<PageStrip
							pages={pages}
							index={index}
							onChoose={choose}
							onAdd={add.fromEither}
						/>
					</View>
				</ScrollView>
			</View>
		</Screen>
	)
}
