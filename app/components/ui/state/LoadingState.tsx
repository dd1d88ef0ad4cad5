import { View } from 'react-native'

import { Spinner } from '../progress/Spinner'

export function LoadingState({ label = 'Loading' }) {
	return (
		<View className='grow items-center justify-center p-6'>
			<Spinner label={label} />
		</View>
	)
}
