import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { useAppForm } from '@/hooks/useAppForm'
import { useServices } from '@/hooks/useServices'

import { newKeysFormSchema } from '@/schemas/account-forms.schema'
import type { SignUpInput } from '@/schemas/account.schema'
import type { SignUpTicket } from '@/services/account/sign-in.service'

import { Step } from '../gate/Step'
import { NoRecoveryNotice } from '../passphrase/NoRecoveryNotice'
import { PassphraseFields } from '../passphrase/PassphraseFields'

interface KeysStepProps {
	details: SignUpInput
	ticket: SignUpTicket
	onBack: () => void
}

export function KeysStep({ details, ticket, onBack }: KeysStepProps) {
	const { account } = useServices()
	const form = useAppForm(
		newKeysFormSchema,
		{ passphrase: '', repeat: '', understood: false },
		({ passphrase }) => account.signUp(details, ticket, passphrase)
	)

	return (
		<Step
			number={3}
			of={3}
			title='Choose a passphrase'
			message='It locks the keys to your documents and messages, and never leaves your device. You need it on each new device.'
			onBack={onBack}
		>
			<PassphraseFields
				form={form}
				known={[details.name, details.email, details.password]}
				autoFocus
			/>
			<NoRecoveryNotice control={form.control} name='understood' />
			<SubmitButton form={form} label='Create keys' />
		</Step>
	)
}
