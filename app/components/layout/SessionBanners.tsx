import CloudOff from 'lucide-react-native/icons/cloud-off'

import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useDialogs } from '@/hooks/useDialogs'
import { useSession } from '@/hooks/useSession'

import { formatDate } from '@/utils/format'

/** What the user must know whichever screen they are on. */
export function SessionBanners() {
	const { profile, sync } = useSession()
	const { confirm, inform } = useDialogs()
	const { online, diverged, problem } = useAppSelector(state => state.sync)
	const resetAt = useAppSelector(
		state => state.profile.current?.password_reset_at
	)
	const [cancelReset, isCancelling] = useAction(() =>
		profile.cancelPasswordReset()
	)

	const [goOn, isGoingOn] = useAction(async () => {
		const undone = await sync.goOn()
		await inform(
			'Up to date with the server',
			undone.join('\n\n') ||
				'Nothing that this device knows of has come undone.'
		)
	})

	async function review() {
		const confirmed = await confirm({
			title: 'Go on from the server’s data?',
			message:
				'This happens when a backup is restored. If its administrator has restored none, the server may have been tampered with.\n\nGoing on loads everything afresh, and tells you what has come undone.',
			action: 'Go on'
		})
		if (confirmed) goOn()
	}

	return (
		<>
			{!online && (
				<Banner
					bar
					icon={CloudOff}
					message='Offline. Changes go out when you reconnect.'
				/>
			)}
			{diverged && (
				<Banner
					bar
					tone='seal'
					message='The server has older data than this device has seen. Nothing is sent until you choose to go on.'
				>
					<Button
						label='Review'
						variant='link'
						busy={isGoingOn}
						onPress={review}
					/>
				</Banner>
			)}
			{resetAt && (
				<Banner
					bar
					tone='seal'
					message={`Someone has reset your password by e-mail. It takes full effect on ${formatDate(resetAt)}. Not you?`}
				>
					<Button
						label='Cancel the reset'
						variant='link'
						busy={isCancelling}
						onPress={cancelReset}
					/>
				</Banner>
			)}
			{problem && (
				<Banner bar tone='danger' message={problem}>
					<Button
						label='Dismiss'
						variant='link'
						onPress={sync.dismissProblem}
					/>
				</Banner>
			)}
		</>
	)
}
