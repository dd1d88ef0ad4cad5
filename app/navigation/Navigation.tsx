import { useGate } from '@/hooks/useGate'
import { useServices } from '@/hooks/useServices'
import { SessionProvider } from '@/providers/SessionProvider'

import { Container } from './Container'
import { SessionNavigator } from './SessionNavigator'
import { linking } from './linking'

export function Navigation() {
	const { phase } = useGate()
	const session = useServices().session()

	if (phase !== 'open' || !session) return null
	return (
		<SessionProvider session={session}>
			<Container linking={linking}>
				<SessionNavigator />
			</Container>
		</SessionProvider>
	)
}
