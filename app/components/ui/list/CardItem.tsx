import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

/** One slice of a card, for long lists that draw each row by itself. */
export function CardItem({
	first,
	last,
	children
}: PropsWithChildren<{ first: boolean; last: boolean }>) {
	return (
		<View
			className={cn(
				'overflow-hidden border-line bg-surface',
				first && 'rounded-t-2xl',
				last ? 'rounded-b-2xl' : 'border-b'
			)}
		>
			{children}
		</View>
	)
}
