import { DeviceNotice } from '@/components/screens/gate/DeviceNotice'
import { useGate } from '@/hooks/useGate'
import { useServices } from '@/hooks/useServices'
import { OverlayProvider } from '@/providers/OverlayProvider'
import { SessionProvider } from '@/providers/SessionProvider'

import { Container } from './Container'
import { GateNavigator } from './GateNavigator'
import { SessionNavigator } from './SessionNavigator'
import { SIGN_IN_SCREENS, UNLOCK_SCREENS } from './gate.routes'
import { linking, pathOf } from './linking'
import { usePlace } from './usePlace'

export function Navigation() {
	const { phase } = useGate()
	const session = useServices().session()
	const place = usePlace()

	switch (phase) {
		case 'open':
			return (
				session && (
					<SessionProvider session={session}>
						<Container
							linking={linking}
							initialState={place.get()}
							onStateChange={place.set}
						>
							<SessionNavigator />
						</Container>
					</SessionProvider>
				)
			)
		case 'signedOut':
		case 'needsPassphrase':
		case 'locked':
			return (
				<GateNavigator
					key={phase}
					screens={
						phase === 'signedOut' ? SIGN_IN_SCREENS : UNLOCK_SCREENS
					}
					destination={pathOf(place.get())}
				/>
			)
		default:
			return (
				<OverlayProvider>
					<DeviceNotice phase={phase} />
				</OverlayProvider>
			)
	}
}
