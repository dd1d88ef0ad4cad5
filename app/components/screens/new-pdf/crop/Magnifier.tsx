import { View } from 'react-native'

import { magnifierCentre } from '@/libs/scan/crop'
import type { Point } from '@/libs/scan/geometry'

import { CropScene, type CropSceneProps } from './CropScene'

const RADIUS = 50
const ZOOM = 3
const LENS = { width: 2 * RADIUS, height: 2 * RADIUS }

/** Shows what the finger hides: the scene round `focus`. */
export function Magnifier({
	focus,
	finger,
	frame,
	size,
	...scene
}: CropSceneProps & { focus: Point; finger: Point }) {
	const centre = magnifierCentre(finger, size, RADIUS)
	return (
		<View
			role='img'
			aria-label='Magnifier'
			className='absolute overflow-hidden rounded-full bg-scrim'
			style={{
				...LENS,
				left: centre.x - RADIUS,
				top: centre.y - RADIUS,
				pointerEvents: 'none'
			}}
		>
			<CropScene
				{...scene}
				size={LENS}
				frame={{
					x: (frame.x - focus.x) * ZOOM + RADIUS,
					y: (frame.y - focus.y) * ZOOM + RADIUS,
					width: frame.width * ZOOM,
					height: frame.height * ZOOM
				}}
			/>
			<View className='flex-1 rounded-full border-[3px] border-white' />
		</View>
	)
}
