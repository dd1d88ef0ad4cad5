import type { ReactNode } from 'react'

import { CardItem } from '@/components/ui/list/CardItem'
import { LongList } from '@/components/ui/list/LongList'

interface RowListProps<Item> {
	data: Item[]
	keyOf: (item: Item) => string
	renderRow: (item: Item) => ReactNode
}

const GUTTER = { paddingHorizontal: 16, paddingBottom: 16 }

export function RowList<Item>({ data, keyOf, renderRow }: RowListProps<Item>) {
	return (
		<LongList
			data={data}
			keyExtractor={keyOf}
			contentContainerStyle={GUTTER}
			renderItem={({ item, index }) => (
				<CardItem first={index === 0} last={index === data.length - 1}>
					{renderRow(item)}
				</CardItem>
			)}
		/>
	)
}
