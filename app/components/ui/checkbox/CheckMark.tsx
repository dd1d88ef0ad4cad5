import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Icon } from '../icon/Icon'

/** Only the picture. Whatever holds it has the role and takes the press. */
export function CheckMark({ checked }: { checked: boolean }) {
	return (
		<View
			className={cn(
				'h-[22px] w-[22px] items-center justify-center rounded-[7px] border',
				checked ? 'border-brand bg-brand' : 'border-edge bg-surface'
			)}
		>
			{checked && <Icon icon={Check} tone='white' size={16} />}
		</View>
	)
}
