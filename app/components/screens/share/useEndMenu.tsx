import type { Terms } from '@waxfold/protocol'
import dayjs from 'dayjs'
import type { GestureResponderEvent } from 'react-native'

import { DateDialog } from '@/components/ui/date/DateDialog'
import { useMenu } from '@/hooks/useMenu'
import { useOverlay } from '@/hooks/useOverlay'

import { plural } from '@/utils/format'

type End = Terms['expires_at']

const TITLE = 'Access ends'
const PRESET_DAYS = [1, 7, 30]

/** Opens the menu of a share's end dates. A chosen day lasts until its midnight. */
export function useEndMenu() {
	const openMenu = useMenu()
	const present = useOverlay()

	return (
		end: End,
		onChange: (end: End) => unknown,
		event?: GestureResponderEvent
	) => {
		async function chooseDay() {
			const day = await present<Date>(close => (
				<DateDialog
					title={TITLE}
					initial={new Date(end ?? Date.now())}
					earliest={new Date()}
					onClose={close}
				/>
			))
			return day && onChange(dayjs(day).endOf('day').toISOString())
		}
		const items = [
			{ label: 'Never', onPress: () => onChange(null) },
			...PRESET_DAYS.map(days => ({
				label: `In ${plural(days, 'day')}`,
				onPress: () => onChange(dayjs().add(days, 'day').toISOString())
			})),
			{ label: 'Choose a date', onPress: chooseDay }
		]
		openMenu({ title: TITLE, items }, event)
	}
}
