import { Button } from '@/components/ui/button/Button'
import { Dialog } from '@/components/ui/dialog/Dialog'

import type { KeyedPerson } from '@/libs/e2ee/trust'

import { Comparison } from './Comparison'

export function FingerprintDialog({
	person,
	onClose
}: {
	person: KeyedPerson
	onClose: () => void
}) {
	return (
		<Dialog
			title={person.display_name}
			message={person.email}
			onClose={onClose}
		>
			<Comparison person={person} />
			<Button label='Close' variant='quiet' onPress={() => onClose()} />
		</Dialog>
	)
}
