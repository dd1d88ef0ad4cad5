import KeyRound from 'lucide-react-native/icons/key-round'
import Lock from 'lucide-react-native/icons/lock'

import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { SwitchRow } from '@/components/ui/switch/SwitchRow'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useGate } from '@/hooks/useGate'
import { useServices } from '@/hooks/useServices'

export function SecuritySection() {
	const { account } = useServices()
	const { lockEnabled, biometricsEnabled } = useGate()
	const { open } = useAppNavigation()
	const [setLock] = useAction(account.setLock)
	const proof = biometricsEnabled ? 'fingerprint or face' : 'passphrase'

	return (
		<Section title='Security'>
			<Card>
				<SwitchRow
					title='App lock'
					subtitle={`${lockEnabled ? `Asks for your ${proof}` : 'Locks Waxfold'} at launch and after 2 minutes in the background`}
					icon={Lock}
					on={lockEnabled}
					onChange={setLock}
				/>
				<ListRow
					title='Change passphrase'
					icon={KeyRound}
					chevron
					onPress={() => open('ChangePassphrase')}
				/>
			</Card>
		</Section>
	)
}
