import { useEffect } from 'react'
import { ScrollView } from 'react-native'

import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { Text } from '@/components/ui/text/Text'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useIsShown } from '@/hooks/useIsShown'
import { useSession } from '@/hooks/useSession'

import { plural } from '@/utils/format'

/** Takes drops and pastes into the draft, and says which photos are on their way or were refused. */
export function IncomingPhotos({ draft }: { draft: string }) {
	const { scan, imports } = useSession()
	const { arriving, problems } = useAppSelector(state => state.scanStatus)
	const isShown = useIsShown()

	useEffect(
		() =>
			isShown
				? imports.claimIncoming(batch => scan.receive(batch, draft))
				: undefined,
		[draft, imports, isShown, scan]
	)

	return (
		<>
			{problems.length > 0 && (
				<ScrollView className='max-h-40 grow-0 rounded-xl'>
					<Banner tone='seal' message={problems.join('\n')}>
						<Button
							label='Dismiss'
							variant='link'
							onPress={scan.dismissProblems}
						/>
					</Banner>
				</ScrollView>
			)}
			{arriving > 0 && (
				<Text
					variant='caption'
					tone='soft'
					className='absolute -top-7 self-center rounded-full bg-raised px-3 py-1'
				>
					Adding {plural(arriving, 'photo')}…
				</Text>
			)}
		</>
	)
}
