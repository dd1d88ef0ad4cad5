import { Button } from '@/components/ui/button/Button'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { useGate } from '@/hooks/useGate'
import { useServices } from '@/hooks/useServices'

import { SignOutButton } from './SignOutButton'
import { Welcome } from './Welcome'

interface DeviceNoticeProps {
	phase: 'starting' | 'insecure' | 'elsewhere' | 'unreadable'
}

/** Says why the app cannot run here yet. */
export function DeviceNotice({ phase }: DeviceNoticeProps) {
	const { start } = useServices()
	const { notice } = useGate()

	switch (phase) {
		case 'starting':
			return <LoadingState label='Starting' />
		case 'insecure':
			return (
				<Welcome
					title='HTTPS is required'
					message='This page came over an unprotected connection, where Waxfold cannot encrypt. Open it at an address that begins with https://, or ask the server’s administrator for one.'
				/>
			)
		case 'elsewhere':
			return (
				<Welcome
					title='In use in another tab'
					message='Waxfold works in one tab at a time. Drafts and anything unsent come with you.'
				>
					<Button
						label='Use here'
						onPress={() => start({ takeOver: true })}
					/>
				</Welcome>
			)
		case 'unreadable':
			return (
				<Welcome
					title='Cannot open this device’s storage'
					message={notice ?? ''}
				>
					<Button label='Try again' onPress={() => start()} />
					<SignOutButton
						label='Erase and sign out'
						variant='danger'
					/>
				</Welcome>
			)
	}
}
