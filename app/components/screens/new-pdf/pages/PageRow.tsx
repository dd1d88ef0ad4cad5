import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import Trash from 'lucide-react-native/icons/trash-2'
import { View, type ViewProps } from 'react-native'

import { IconButton } from '@/components/ui/button/IconButton'
import { Icon } from '@/components/ui/icon/Icon'
import { CardItem } from '@/components/ui/list/CardItem'
import { Text } from '@/components/ui/text/Text'
import { toast } from '@/components/ui/toast/toast'
import { Touchable } from '@/components/ui/touchable/Touchable'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSession } from '@/hooks/useSession'

import type { DraftPage } from '@/store/scan/scan.interface'

import { PageThumbnail } from '../PageThumbnail'
import type { PageRowProps } from './page-list.interface'

function statusOf({ scan }: DraftPage) {
	if (!scan) return { text: 'Finding the page', tone: 'soft' } as const
	if (scan.unchecked) return { text: 'Check the crop', tone: 'seal' } as const
	return { text: 'Crop', tone: 'link' } as const
}

export function PageRow({
	page,
	index,
	last,
	target,
	grip
}: PageRowProps & { grip: ViewProps }) {
	const { scan } = useSession()
	const { open } = useAppNavigation()
	const name = `Page ${index + 1}`
	const status = statusOf(page)
	const first = index === 0

	const remove = () =>
		toast.show(`${name} deleted`, {
			action: { label: 'Undo', onPress: scan.remove(page) }
		})

	return (
		<CardItem first={first} last={last}>
			<View
				role='group'
				aria-label={name}
				className='flex-row items-center'
			>
				<View
					className='w-11 items-center justify-center self-stretch web:cursor-grab web:touch-none web:max-[359px]:w-6'
					{...grip}
				>
					<Icon icon={GripVertical} size={18} />
				</View>
				<Touchable
					aria-label={status.text}
					accessibilityHint={name}
					className='flex-1 flex-row items-center gap-3 rounded-lg py-2.5'
					onPress={() =>
						open('CropPage', { ...target, page: page.id })
					}
				>
					<PageThumbnail page={page} />
					<View className='flex-1 items-start'>
						<Text variant='label'>{name}</Text>
						<Text
							variant='caption'
							tone={status.tone}
							className='text-left'
						>
							{status.text}
						</Text>
					</View>
				</Touchable>
				<IconButton
					label='Move up'
					icon={ArrowUp}
					size={20}
					disabled={first}
					onPress={() => scan.move(page.id, index - 1)}
				/>
				<IconButton
					label='Move down'
					icon={ArrowDown}
					size={20}
					disabled={last}
					onPress={() => scan.move(page.id, index + 1)}
				/>
				<IconButton
					label='Delete page'
					icon={Trash}
					size={20}
					onPress={remove}
				/>
			</View>
		</CardItem>
	)
}
