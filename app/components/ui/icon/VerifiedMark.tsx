import BadgeCheck from 'lucide-react-native/icons/badge-check'
import { View } from 'react-native'

import { Icon } from './Icon'

export function VerifiedMark() {
	return (
		<View accessible role='img' aria-label='Verified'>
			<Icon icon={BadgeCheck} tone='ok' size={16} />
		</View>
	)
}
