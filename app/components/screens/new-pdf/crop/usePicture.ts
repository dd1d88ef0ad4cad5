import { useEffect, useState } from 'react'

import { type Bytes, toBase64 } from '@/libs/bytes'
import { describeError } from '@/services/api/error.api'
import type { DraftFile } from '@/store/scan/scan.interface'

import { jpegSource } from '../jpeg-source'

interface Picture {
	file?: DraftFile
	source?: { uri: string }
	problem?: string
}

/** A draft's file as an image source. The last picture stays until the next is ready. */
export function usePicture(
	file: DraftFile,
	read: (file: DraftFile) => Promise<Bytes>
) {
	const [picture, setPicture] = useState<Picture>({})

	useEffect(() => {
		let wanted = true
		read(file).then(
			jpeg =>
				wanted &&
				setPicture({ file, source: jpegSource(toBase64(jpeg)) }),
			(error: unknown) =>
				wanted && setPicture({ file, problem: describeError(error) })
		)
		return () => void (wanted = false)
	}, [file, read])

	return picture
}
