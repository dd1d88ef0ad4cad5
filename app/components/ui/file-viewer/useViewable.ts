import { useEffect, useState } from 'react'

import { useServices } from '@/hooks/useServices'

import { type ByteSource, sourceOf } from '@/libs/bytes'
import { describeError } from '@/services/api/error.api'

const LONG_SIDE = 4096
const QUALITY = 0.92

interface Viewable {
	viewable?: ByteSource
	refusal?: string
}

/** Most web views cannot decode HEIC, so they get a JPEG of it. */
export function useViewable(file: ByteSource, type: string): Viewable {
	const { imaging } = useServices().platform
	const [converted, setConverted] = useState<Viewable>({})
	const isHeic = type === 'image/heic'

	useEffect(() => {
		if (!isHeic) return
		file.read(0, file.size)
			.then(bytes => imaging.shrink(bytes, LONG_SIDE, QUALITY))
			.then(
				({ jpeg }) => setConverted({ viewable: sourceOf(jpeg) }),
				(error: unknown) =>
					setConverted({ refusal: describeError(error) })
			)
	}, [file, imaging, isHeic])

	return isHeic ? converted : { viewable: file }
}
