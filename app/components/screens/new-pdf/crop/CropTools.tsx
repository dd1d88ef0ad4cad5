import Crop from 'lucide-react-native/icons/crop'
import Maximize from 'lucide-react-native/icons/maximize'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import VectorSquare from 'lucide-react-native/icons/vector-square'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { type GestureResponderEvent, View } from 'react-native'

import { Button } from '@/components/ui/button/Button'
import { Segmented } from '@/components/ui/segmented/Segmented'
import { ToolButton } from '@/components/ui/toolbar/ToolButton'
import { useSession } from '@/hooks/useSession'

import type { Filter } from '@/libs/scan/filters'
import type { DraftPage } from '@/store/scan/scan.interface'

const SHAPES = [
	{ shape: 'auto', label: 'Auto', icon: WandSparkles },
	{ shape: 'corners', label: 'Corners', icon: VectorSquare },
	{ shape: 'rectangle', label: 'Rectangle', icon: Crop },
	{ shape: 'whole', label: 'Whole', icon: Maximize }
] as const

const FILTERS: { value: Filter; label: string }[] = [
	{ value: 'photo', label: 'Photo' },
	{ value: 'colour', label: 'Colour' },
	{ value: 'grey', label: 'Grey' },
	{ value: 'bw', label: 'B&W' }
]

interface CropToolsProps {
	page: DraftPage
	pages: DraftPage[]
	/** Undefined where the preview has a place of its own. */
	previewing: boolean | undefined
	onPreview: (previewing: boolean) => void
	onRetake: (event: GestureResponderEvent) => void
}

export function CropTools({
	page,
	pages,
	previewing,
	onPreview,
	onRetake
}: CropToolsProps) {
	const { scan } = useSession()
	const edit = page.scan?.edit
	const filter = edit?.filter ?? 'photo'

	return (
		<>
			<View className='flex-row'>
				{SHAPES.map(({ shape, ...look }) => (
					<ToolButton
						key={shape}
						{...look}
						tone={shape === edit?.shape ? 'link' : 'soft'}
						aria-current={shape === edit?.shape}
						accessibilityState={{ selected: shape === edit?.shape }}
						onPress={() => {
							scan.setShape(page.id, shape)
							onPreview(false)
						}}
					/>
				))}
				<ToolButton
					label='Rotate'
					icon={RotateCw}
					onPress={() => scan.rotate(page.id)}
				/>
			</View>
			<Segmented
				label='Filter'
				options={FILTERS}
				value={filter}
				onChange={chosen => {
					scan.setFilter([page.id], chosen)
					onPreview(true)
				}}
			/>
			<View className='flex-row flex-wrap justify-between'>
				<Button label='Retake' variant='link' onPress={onRetake} />
				{pages.length > 1 && (
					<Button
						label='Use filter on all'
						variant='link'
						onPress={() =>
							scan.setFilter(
								pages.map(({ id }) => id),
								filter
							)
						}
					/>
				)}
				{previewing !== undefined && (
					<Button
						label={previewing ? 'Adjust' : 'Preview'}
						variant='link'
						className='min-w-[72px]'
						onPress={() => onPreview(!previewing)}
					/>
				)}
			</View>
		</>
	)
}
