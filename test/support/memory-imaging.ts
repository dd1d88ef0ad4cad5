import { fromBase64, joinBytes, sourceOf, toUtf8 } from '@/libs/bytes'
import { readImageHeader } from '@/libs/scan/image-header'
import { WHOLE_PHOTO, firstEdit } from '@/libs/scan/page-edit'
import { CameraDenied } from '@/platform/imaging/camera-denied'

const SIZE = { width: 6, height: 8 }
const WHITE_JPEG = fromBase64(
	'/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAYBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AR//Z'
)

const signed = (jpeg, note) => joinBytes([jpeg, toUtf8(note)])

/** A tiny JPEG that ends with its name in angle brackets, so that it can be found in a PDF. */
export function photoOf(name) {
	const photo = {
		...sourceOf(signed(WHITE_JPEG, `<${name}>`)),
		name,
		type: 'image/jpeg',
		released: false,
		release: async () => void (photo.released = true)
	}
	return photo
}

/**
 * Draws nothing: a print is its photo, followed by a note of how it was made.
 * Through `imaging.hands` a test says what the camera and the library return.
 */
export function memoryImaging() {
	const hands = {
		cameraAllowed: true,
		toShoot: [],
		toPick: [],
		toRecover: [],
		verdict: 'sure'
	}

	const print = async (file, { filter, turns }, quality) => ({
		...SIZE,
		jpeg: signed(file, `(${filter} ${turns} ${quality})`),
		thumbnail: WHITE_JPEG
	})

	return {
		hands,
		lanes: 2,
		paperSize: () => 'a4',
		thumbnail: async () => null,
		sweep: async () => {},
		pickPhotos: async () => hands.toPick.splice(0),
		recoverPhotos: async () => hands.toRecover.splice(0),
		shrink: async () => ({ ...SIZE, jpeg: WHITE_JPEG }),
		admit: async file => readImageHeader(file) && file,
		print,

		camera: {
			kind: 'system',
			async take() {
				if (!hands.cameraAllowed)
					throw new CameraDenied('Allow it in Settings.')
				return hands.toShoot.splice(0, 1)
			}
		},

		async scan(file, quality) {
			const detection = { corners: WHOLE_PHOTO, verdict: hands.verdict }
			const edit = firstEdit(detection)
			return {
				size: SIZE,
				detection,
				edit,
				printed: await print(file, edit, quality)
			}
		}
	}
}
