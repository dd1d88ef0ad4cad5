import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'

import { Icon } from '../icon/Icon'
import { ListRow } from '../list/ListRow'
import { Sheet } from '../sheet/Sheet'
import type { Anchor } from '../sheet/anchor'
import { arrowKeysAmong } from '../touchable/browser-events'
import type { MenuData } from './menu.interface'

interface MenuProps extends MenuData {
	anchor?: Anchor
	onClose: (chosen?: () => unknown) => void
}

export function Menu({ title, items, header, anchor, onClose }: MenuProps) {
	const shown = items.filter(item => !!item)
	const isChoice = shown.some(item => item.checked !== undefined)
	const role = isChoice ? 'radio' : 'menuitem'

	return (
		<Sheet title={title} anchor={anchor} onClose={onClose}>
			{header?.(onClose)}
			<View
				role={isChoice ? 'radiogroup' : 'menu'}
				aria-label={title}
				className='rounded-xl'
				{...arrowKeysAmong(role)}
			>
				{shown.map((item, index) => (
					<ListRow
						key={index}
						role={role}
						aria-label={item.label}
						aria-checked={isChoice ? !!item.checked : undefined}
						title={item.label}
						subtitle={item.detail}
						icon={item.icon}
						tone={item.danger ? 'danger' : undefined}
						disabled={item.disabled}
						wrap
						trailing={
							item.checked && <Icon icon={Check} tone='link' />
						}
						onPress={() => onClose(item.onPress)}
					/>
				))}
			</View>
		</Sheet>
	)
}
