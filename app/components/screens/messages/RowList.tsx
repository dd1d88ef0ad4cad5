import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'

import { CardItem } from '@/components/ui/list/CardItem'
import { OrderedCell } from '@/components/ui/list/OrderedCell'

interface RowListProps<Item> {
	data: Item[]
	keyOf: (item: Item) => string
	renderRow: (item: Item) => ReactNode
}

const GUTTER = { paddingHorizontal: 16, paddingBottom: 16 }
/** New rows come in at the top, where they should be seen. */
const FOLLOW_TOP = { disabled: true }

export function RowList<Item>({ data, keyOf, renderRow }: RowListProps<Item>) {
	return (
		<FlashList
			data={data}
			keyExtractor={keyOf}
			CellRendererComponent={OrderedCell}
			contentContainerStyle={GUTTER}
			maintainVisibleContentPosition={FOLLOW_TOP}
			keyboardShouldPersistTaps='handled'
			renderItem={({ item, index }) => (
				<CardItem first={index === 0} last={index === data.length - 1}>
					{renderRow(item)}
				</CardItem>
			)}
		/>
	)
}
