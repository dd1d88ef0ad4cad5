import { useMenu } from '@/hooks/useMenu'

import { ListRow } from '../list/ListRow'
import type { Choice } from './picker.interface'

interface OptionPickerProps<Value> extends Choice<Value> {
	/** Shown in the row in place of the chosen option's label. */
	summary?: string
}

/** A card's row that shows the chosen option, and opens a menu of them all. */
export function OptionPicker<Value>({
	label,
	options,
	value,
	summary = options.find(option => option.value === value)?.label,
	onChange
}: OptionPickerProps<Value>) {
	const openMenu = useMenu()
	const items = options.map(option => ({
		label: option.label,
		detail: option.detail,
		checked: option.value === value,
		onPress: () => onChange(option.value)
	}))

	return (
		<ListRow
			title={label}
			value={summary}
			chevron
			onPress={event => openMenu({ title: label, items }, event)}
		/>
	)
}
