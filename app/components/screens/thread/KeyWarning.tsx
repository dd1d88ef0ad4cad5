import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { Dialog } from '@/components/ui/dialog/Dialog'
import { DialogButtons } from '@/components/ui/dialog/DialogButtons'
import { Section } from '@/components/ui/list/Section'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useOverlay } from '@/hooks/useOverlay'
import { useSession } from '@/hooks/useSession'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import { joinNames } from '@/libs/messages/notices'
import { selectPins } from '@/store/contacts/contacts.selectors'
import type { ThreadView } from '@/store/threads/threads.selectors'

import { Fingerprint } from '../fingerprint/Fingerprint'

/** Holds sending until the user has accepted each changed fingerprint. */
export function KeyWarning({ thread }: { thread: ThreadView }) {
	const { threads } = useSession()
	const present = useOverlay()
	const pins = useAppSelector(selectPins)
	// Of one person's changed keys, the last is the one that they would have now.
	const people = [
		...new Map(
			thread.changedKeys.map(person => [person.id, person])
		).values()
	]
	const nameOf = (person: KeyedPerson) =>
		(pins[person.id] ?? person).display_name

	const [accept, busy] = useAction(() => threads.acceptKeys(thread))
	const [compare] = useAction(async () => {
		const isSame = await present<true>(close => (
			<Dialog
				title='Compare the new fingerprint'
				message='Ask them, in person or on a call, to read theirs out from Settings.'
				onClose={() => close()}
			>
				{people.map(person => (
					<Section
						key={person.id}
						title={`${nameOf(person)} · ${person.email}`}
					>
						<Fingerprint of={person} />
					</Section>
				))}
				<DialogButtons
					action='Accept'
					onAction={() => close(true)}
					onCancel={() => close()}
				/>
			</Dialog>
		))
		if (isSame) await threads.acceptKeys(thread)
	})

	if (people.length === 0) return null
	const whose = joinNames(people.map(person => `${nameOf(person)}’s`))
	return (
		<Banner
			tone='seal'
			className='mx-3 mb-2'
			message={`${whose} fingerprint has changed. They may have reset their keys, or someone may be posing as them. Nothing is sent until you accept it.`}
		>
			<Button label='Compare' variant='link' onPress={() => compare()} />
			<Button
				label='Accept'
				variant='link'
				busy={busy}
				onPress={() => accept()}
			/>
		</Banner>
	)
}
