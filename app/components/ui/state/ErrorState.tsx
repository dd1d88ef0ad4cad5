import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { View } from 'react-native'

import { Button } from '../button/Button'
import { EmptyState } from './EmptyState'

interface ErrorStateProps {
	title: string
	message?: string
	onRetry?: () => void
}

export function ErrorState({ onRetry, ...words }: ErrorStateProps) {
	return (
		<View role='alert' className='grow'>
			<EmptyState icon={TriangleAlert} tone='seal' {...words}>
				{onRetry && (
					<Button
						label='Try again'
						variant='quiet'
						onPress={() => onRetry()}
					/>
				)}
			</EmptyState>
		</View>
	)
}
