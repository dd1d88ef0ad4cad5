import { View } from 'react-native'

import { COLUMN } from '@/components/layout/FormScreen'
import { Screen } from '@/components/layout/Screen'
import { Header } from '@/components/layout/header/Header'
import { Button } from '@/components/ui/button/Button'
import { ErrorState } from '@/components/ui/state/ErrorState'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { Touchable } from '@/components/ui/touchable/Touchable'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useEscape } from '@/hooks/useEscape'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'

import { CameraDenied } from '@/platform/imaging/camera-denied'
import { describeError } from '@/services/api/error.api'
import { draftKey } from '@/services/scan/draft-key'
import { selectDraftPages } from '@/store/scan/scan.selectors'
import { cn } from '@/utils/cn'
import { plural } from '@/utils/format'

import { IncomingPhotos } from '../IncomingPhotos'
import { PageThumbnail } from '../PageThumbnail'
import { useWebcam } from './useWebcam'

/** A browser's camera. Phones open the system's instead. */
export function Webcam({ route }: ScreenProps<'Webcam'>) {
	const { replaces, ...target } = route.params ?? {}
	const draft = draftKey(target)
	const { scan } = useSession()
	const { replace } = useAppNavigation()
	const pages = useAppSelector(state => selectDraftPages(state, draft))
	const { video, webcam, error, isLive, retry } = useWebcam()
	const newest = replaces
		? pages.find(({ id }) => id === replaces)
		: pages.at(-1)

	const leave = () => replace('NewPdf', target)
	useEscape(leave)
	const [shoot, shooting] = useAction(async () => {
		if (!webcam) return
		await scan.add([await webcam.capture()], { draft, replaces })
		if (replaces) leave()
	})

	return (
		<Screen>
			<Header
				title={replaces ? 'Retake' : 'Camera'}
				subtitle={plural(pages.length, 'page')}
				onBack={leave}
			/>
			<View className='mx-4 my-2 flex-1 overflow-hidden rounded-2xl bg-scrim'>
				{isLive && (
					<video
						ref={video}
						aria-label='Camera view'
						muted
						playsInline
						className={cn(
							'absolute h-full w-full transition-opacity',
							shooting && 'opacity-40'
						)}
					/>
				)}
				{error ? (
					<View className='flex-1 bg-surface'>
						<ErrorState
							title={
								error instanceof CameraDenied
									? 'Camera access is off'
									: 'No picture from the camera'
							}
							message={describeError(error)}
							onRetry={retry}
						/>
					</View>
				) : (
					!webcam && <LoadingState label='Starting the camera' />
				)}
			</View>
			<View className={cn(COLUMN, 'gap-2 pb-4 pt-2')}>
				<IncomingPhotos draft={draft} />
				<View className='flex-row items-center'>
					<View className='flex-1'>
						{newest && <PageThumbnail page={newest} />}
					</View>
					<Touchable
						aria-label='Take photo'
						disabled={!webcam}
						className={cn(
							'h-[72px] w-[72px] rounded-full border-[3px] border-ink p-1 web:[--focus-offset:2px]',
							!webcam && 'opacity-40'
						)}
						onPress={() => shoot()}
					>
						<View className='flex-1 rounded-full bg-brand' />
					</Touchable>
					<View className='flex-1 items-end'>
						<Button label='Done' variant='quiet' onPress={leave} />
					</View>
				</View>
			</View>
		</Screen>
	)
}
