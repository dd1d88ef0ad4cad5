import {
	FlashList,
	type FlashListProps,
	type FlashListRef
} from '@shopify/flash-list'
import type { Ref } from 'react'

import { OrderedCell } from './OrderedCell'

/** The phones' default. A browser's is twice that, and a jump redraws all those rows at once. */
const DRAW_DISTANCE = 250
/** New rows come in at the top, where they should be seen. */
const FOLLOW_TOP = { disabled: true }

/** A list of any length, which draws only the rows near the screen. */
export function LongList<Item>(
	props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
) {
	return (
		<FlashList
			drawDistance={DRAW_DISTANCE}
			CellRendererComponent={OrderedCell}
			maintainVisibleContentPosition={FOLLOW_TOP}
			keyboardShouldPersistTaps='handled'
			{...props}
		/>
	)
}
