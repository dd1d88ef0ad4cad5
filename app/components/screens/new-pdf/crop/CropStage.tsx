import { useState } from 'react'
import { View } from 'react-native'

import { Banner } from '@/components/ui/banner/Banner'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { useSession } from '@/hooks/useSession'

import {
	type Handle,
	dragHandle,
	handlePoint,
	turnQuad
} from '@/libs/scan/crop'
import type { Point, Size } from '@/libs/scan/geometry'
import { scaleSize, scaleToFit } from '@/libs/scan/size'
import type { DraftPage, Scan } from '@/store/scan/scan.interface'

import { CropHandle, HANDLE_SIZE } from './CropHandle'
import { CropScene, inFrame, turnSize } from './CropScene'
import { Magnifier } from './Magnifier'
import { usePicture } from './usePicture'

const named = (kind: Handle['kind'], places: string[]) =>
	places.map((place, index) => ({ kind, index, label: `${place} ${kind}` }))

/** Corners come last, so that they lie on top where a small crop crowds them. */
const HANDLES = [
	...named('edge', ['Top', 'Right', 'Bottom', 'Left']),
	...named('corner', ['Top left', 'Top right', 'Bottom right', 'Bottom left'])
]

/** Centres the photo, with room round it for the handles. */
function frameIn(stage: Size, photo: Size) {
	const room = {
		width: stage.width - HANDLE_SIZE,
		height: stage.height - HANDLE_SIZE
	}
	const { width, height } = scaleSize(photo, scaleToFit(photo, room))
	return {
		x: (stage.width - width) / 2,
		y: (stage.height - height) / 2,
		width,
		height
	}
}

export function CropStage({
	page,
	scan: { edit, size }
}: {
	page: DraftPage
	scan: Scan
}) {
	const { scan } = useSession()
	const { source, problem } = usePicture(page.photo, scan.readPhoto)
	const [stage, setStage] = useState<Size>({ width: 0, height: 0 })
	const [drag, setDrag] = useState<{ handle: Handle; by: Point } | null>(null)

	const { turns } = edit
	const frame = frameIn(stage, turnSize(size, turns))
	const resting = turnQuad(edit.corners, turns)
	const dragged = (handle: Handle, { x, y }: Point) =>
		dragHandle(
			resting,
			handle,
			{ x: x / frame.width, y: y / frame.height },
			edit.shape === 'rectangle'
		)
	const corners = drag ? dragged(drag.handle, drag.by) : resting
	const placeOf = (handle: Handle, quad = corners) =>
		handlePoint(inFrame(quad, frame), handle)
	const scene = source &&
		stage.width > 0 && { source, turns, corners, frame, size: stage }
	const grabbed = drag && placeOf(drag.handle, resting)

	function drop(handle: Handle, by: Point) {
		setDrag(null)
		if (by.x || by.y)
			scan.setCorners(page.id, turnQuad(dragged(handle, by), 4 - turns))
	}

	return (
		<View
			className='flex-1 justify-center web:select-none'
			onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
		>
			{problem ? (
				<Banner message={problem} className='m-4' />
			) : scene ? (
				<CropScene {...scene} />
			) : (
				<LoadingState />
			)}
			{scene &&
				HANDLES.map(handle => (
					<CropHandle
						key={handle.label}
						{...handle}
						at={placeOf(handle)}
						onDrag={by => setDrag({ handle, by })}
						onDrop={by => drop(handle, by)}
					/>
				))}
			{scene && grabbed && (
				<Magnifier
					{...scene}
					focus={placeOf(drag.handle)}
					finger={{
						x: grabbed.x + drag.by.x,
						y: grabbed.y + drag.by.y
					}}
				/>
			)}
		</View>
	)
}
