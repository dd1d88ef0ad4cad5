import { Image, type LayoutRectangle, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useColours } from '@/hooks/useColours'

import { type Quad, type Size, mapQuad } from '@/libs/scan/geometry'
import { WHOLE_PHOTO } from '@/libs/scan/page-edit'

export interface CropSceneProps {
	source: { uri: string }
	turns: number
	/** In fractions of the turned photo. */
	corners: Quad
	/** Where the turned photo lies in the scene, which it may overflow. */
	frame: LayoutRectangle
	size: Size
}

export const inFrame = (corners: Quad, frame: LayoutRectangle) =>
	mapQuad(corners, ({ x, y }) => ({
		x: frame.x + x * frame.width,
		y: frame.y + y * frame.height
	}))

export const turnSize = ({ width, height }: Size, turns: number): Size =>
	turns % 2 ? { width: height, height: width } : { width, height }

/** The photo, with the crop outlined and the rest dimmed. */
export function CropScene({
	source,
	turns,
	corners,
	frame,
	size
}: CropSceneProps) {
	const { brand, scrim } = useColours()
	const { width, height } = turnSize(frame, turns)
	const outline = (quad: Quad) =>
		`M${inFrame(quad, frame)
			.map(({ x, y }) => `${x} ${y}`)
			.join('L')}Z`

	return (
		<View
			aria-hidden
			className='absolute inset-0'
			style={{ pointerEvents: 'none' }}
		>
			<Image
				source={source}
				resizeMode='stretch'
				fadeDuration={0}
				style={{
					position: 'absolute',
					left: frame.x + (frame.width - width) / 2,
					top: frame.y + (frame.height - height) / 2,
					width,
					height,
					transform: [{ rotate: `${90 * turns}deg` }]
				}}
			/>
			<View>
				<Svg width={size.width} height={size.height}>
					<Path
						d={outline(WHOLE_PHOTO) + outline(corners)}
						fill={scrim}
						fillOpacity={0.5}
						fillRule='evenodd'
					/>
					<Path
						d={outline(corners)}
						fill='none'
						stroke={brand}
						strokeWidth={2}
						strokeLinejoin='round'
					/>
				</Svg>
			</View>
		</View>
	)
}
