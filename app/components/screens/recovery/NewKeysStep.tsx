import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { useAppForm } from '@/hooks/useAppForm'
import { useGate } from '@/hooks/useGate'
import { useServices } from '@/hooks/useServices'

import { keyResetFormSchema } from '@/schemas/account-forms.schema'

import { ResendButton } from '../gate/ResendButton'
import { Step } from '../gate/Step'
import { NoRecoveryNotice } from '../passphrase/NoRecoveryNotice'
import { PassphraseFields } from '../passphrase/PassphraseFields'

export function NewKeysStep({
	password,
	onBack
}: {
	password: string
	onBack: () => void
}) {
	const { account } = useServices()
	const email = useGate().email ?? ''
	const form = useAppForm(
		keyResetFormSchema,
		{ password, code: '', passphrase: '', repeat: '', understood: false },
		account.resetKeys
	)

	return (
		<Step
			number={2}
			of={2}
			title='Start with new keys'
			message='Your earlier documents and messages will be unreadable. Your other devices are signed out, and your contacts see that your fingerprint has changed.'
			onBack={onBack}
		>
			<Field
				form={form}
				name='code'
				next='passphrase'
				label='Code'
				kind='code'
				hint={`We sent it to ${email}`}
				autoFocus
			/>
			<PassphraseFields form={form} known={[email, password]} />
			<NoRecoveryNotice control={form.control} name='understood' />
			<SubmitButton form={form} label='Create new keys' />
			<ResendButton send={() => account.mailKeyResetCode(password)} />
		</Step>
	)
}
