import { useEffect, useRef, useState } from 'react'

import { useIsShown } from '@/hooks/useIsShown'
import { useSession } from '@/hooks/useSession'

import type { Webcam } from '@/platform/imaging/imaging.interface'
import { UserError } from '@/utils/user-error'

const LOST = new UserError(
	'The camera has stopped. Check that it is connected, then try again.'
)

/** Plays the camera in `video`, but only while the screen is in sight. */
export function useWebcam() {
	const { camera } = useSession().platform.imaging
	const video = useRef<HTMLVideoElement>(null)
	const [state, setState] = useState<{ webcam?: Webcam; error?: unknown }>({})
	const [attempt, setAttempt] = useState(0)
	const isShown = useIsShown()

	useEffect(() => {
		if (!isShown || !video.current || camera.kind !== 'live') return
		let wanted = true
		const fail = (error: unknown) => void (wanted && setState({ error }))
		const opening = camera.open(video.current, () => fail(LOST)).catch(fail)
		void opening.then(webcam => wanted && webcam && setState({ webcam }))
		return () => {
			wanted = false
			setState({})
			void opening.then(webcam => webcam?.close())
		}
	}, [attempt, camera, isShown])

	return {
		...state,
		video,
		isLive: camera.kind === 'live',
		retry: () => setAttempt(attempt + 1)
	}
}
