import { Children, type PropsWithChildren, isValidElement } from 'react'
import { View } from 'react-native'

import { CardItem } from './CardItem'

/** Rows on one rounded surface, with a line between each two. */
export function Card({
	className,
	children
}: PropsWithChildren<{ className?: string }>) {
	const rows = Children.toArray(children).filter(isValidElement)
	if (rows.length === 0) return null
	return (
		<View className={className}>
			{rows.map((row, index) => (
				<CardItem
					key={row.key}
					first={index === 0}
					last={index === rows.length - 1}
				>
					{row}
				</CardItem>
			))}
		</View>
	)
}
