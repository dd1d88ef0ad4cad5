import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import type { GestureResponderEvent } from 'react-native'

import { toast } from '@/components/ui/toast/toast'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useDialogs } from '@/hooks/useDialogs'
import { useMenu } from '@/hooks/useMenu'
import { useSession } from '@/hooks/useSession'

import { CameraDenied } from '@/platform/imaging/camera-denied'
import { type PdfTarget, draftKey } from '@/services/scan/draft-key'

/** Each way takes the page to retake, if it is not to add new ones. */
export function useAddPages(target: PdfTarget) {
	const { scan, platform } = useSession()
	const { open } = useAppNavigation()
	const { confirm } = useDialogs()
	const openMenu = useMenu()
	const { camera } = platform.imaging
	const draft = draftKey(target)

	async function offerSettings(error: unknown) {
		if (!(error instanceof CameraDenied)) throw error
		const { message } = error
		if (
			await confirm({
				title: 'Camera access is off',
				message,
				action: 'Open settings'
			})
		)
			await platform.links.openSettings?.()
	}

	function fromCamera(replaces?: string) {
		if (camera.kind === 'live')
			open('Webcam', { ...target, ...(replaces && { replaces }) })
		else
			scan.shoot(camera.take, { draft, replaces })
				.catch(offerSettings)
				.catch(toast.error)
	}

	const fromPhotos = (replaces?: string) =>
		void scan.pick({ draft, replaces }).catch(toast.error)

	const fromEither = (event: GestureResponderEvent, replaces?: string) =>
		openMenu(
			{
				title: replaces ? 'Retake' : 'Add pages',
				items: [
					{
						label: 'Camera',
						icon: Camera,
						onPress: () => fromCamera(replaces)
					},
					{
						label: 'Photos',
						icon: Images,
						onPress: () => fromPhotos(replaces)
					}
				]
			},
			event
		)

	return { fromCamera, fromPhotos, fromEither }
}
