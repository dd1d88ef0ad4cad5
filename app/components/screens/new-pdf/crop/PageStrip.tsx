import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { FlatList, type GestureResponderEvent, View } from 'react-native'

import { IconButton } from '@/components/ui/button/IconButton'
import { Touchable } from '@/components/ui/touchable/Touchable'

import type { DraftPage } from '@/store/scan/scan.interface'
import { cn } from '@/utils/cn'

import { PageThumbnail, THUMBNAIL } from '../PageThumbnail'

const SLOT = THUMBNAIL.width + 10
/** How many pages the narrowest strip shows whole. */
const IN_SIGHT = 4

interface PageStripProps {
	pages: DraftPage[]
	index: number
	onChoose: (index: number) => void
	onAdd: (event: GestureResponderEvent) => void
}

export function PageStrip({
	pages,
	index: current,
	onChoose,
	onAdd
}: PageStripProps) {
	const [leftmost] = useState(Math.max(0, current + 1 - IN_SIGHT))
	return (
		<View className='flex-row items-center justify-center gap-1'>
			<FlatList
				horizontal
				className='grow-0'
				data={pages}
				extraData={current}
				initialScrollIndex={leftmost}
				getItemLayout={(_, index) => ({
					index,
					length: SLOT,
					offset: index * SLOT
				})}
				renderItem={({ item: page, index }) => (
					<Touchable
						aria-label={`Page ${index + 1}${page.scan?.unchecked ? ', check the crop' : ''}`}
						aria-current={index === current}
						className={cn(
							'rounded-lg border-2 p-[3px]',
							index === current
								? 'border-brand'
								: 'border-transparent'
						)}
						onPress={() => onChoose(index)}
					>
						<PageThumbnail page={page} />
						{page.scan?.unchecked && (
							<View className='absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-canvas bg-seal' />
						)}
					</Touchable>
				)}
			/>
			<IconButton
				label='Add pages'
				icon={Plus}
				className='h-[72px] w-[54px] rounded-md border border-dashed border-edge'
				onPress={event => onAdd(event)}
			/>
		</View>
	)
}
