import { View } from 'react-native'

import { Banner } from '@/components/ui/banner/Banner'
import { ProgressBar } from '@/components/ui/progress/ProgressBar'
import { Text } from '@/components/ui/text/Text'

/** Says when a search has not seen all of the history. */
export function SearchStatus({
	progress,
	failure
}: {
	progress?: number
	failure?: string
}) {
	if (failure)
		return (
			<Banner
				className='mx-4 mb-3'
				message={`Older messages were not searched. ${failure}`}
			/>
		)
	return (
		progress !== undefined && (
			<View className='gap-1.5 px-4 pb-3'>
				<Text variant='caption' tone='soft'>
					Searching older messages…
				</Text>
				<ProgressBar
					label='Searching older messages'
					value={progress}
				/>
			</View>
		)
	)
}
