import BadgeCheck from 'lucide-react-native/icons/badge-check'

import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { Card } from '@/components/ui/list/Card'
import { Section } from '@/components/ui/list/Section'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { type KeyedPerson, trustOf } from '@/libs/e2ee/trust'
import {
	selectPins,
	selectRelations
} from '@/store/contacts/contacts.selectors'

import { Fingerprint } from './Fingerprint'

const STANDINGS = {
	changed: {
		tone: 'seal',
		message:
			'Their fingerprint has changed. They may have reset a lost passphrase, or someone may be posing as them. Compare it with them, in person or on a call, before you accept it.',
		button: { label: 'Accept new fingerprint' }
	},
	unverified: {
		tone: 'soft',
		message:
			'Compare these numbers with them, in person or on a call. If they see the same, nobody else can read what you send each other.',
		button: { label: 'Mark as verified', icon: BadgeCheck }
	},
	verified: {
		tone: 'ok',
		message:
			'You have verified this fingerprint. Waxfold warns you if it changes.',
		button: { label: 'Clear verification', variant: 'quiet' }
	}
} as const

/** Someone's fingerprint beside the user's own, and the decision to take on it. */
export function Comparison({ person }: { person: KeyedPerson }) {
	const { contacts, me, pins } = useSession()
	const isBlocked = useAppSelector(
		state => selectRelations(state)[person.id]?.kind === 'blocked'
	)
	const standing = useAppSelector(state => {
		const list = selectPins(state)
		if (trustOf(list, person) !== 'accepted') return 'changed'
		return list[person.id]?.verified ? 'verified' : 'unverified'
	})
	const [decide, busy] = useAction(() =>
		standing === 'changed'
			? pins.accept(person)
			: contacts.setVerified(person, standing === 'unverified')
	)
	const { button, ...notice } = STANDINGS[standing]

	return (
		<>
			<Banner {...notice} />
			<Section title='Their fingerprint'>
				<Card>
					<Fingerprint of={person} />
				</Card>
			</Section>
			<Section title='Your fingerprint'>
				<Card>
					<Fingerprint of={me} />
				</Card>
			</Section>
			{(standing === 'changed' || !isBlocked) && (
				<Button {...button} busy={busy} onPress={decide} />
			)}
		</>
	)
}
