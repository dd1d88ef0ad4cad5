import { CODE_DIGITS } from '@waxfold/protocol'

import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { useAppForm } from '@/hooks/useAppForm'
import { useServices } from '@/hooks/useServices'

import { codeFormSchema } from '@/schemas/account-forms.schema'
import type { AddressInput } from '@/schemas/account.schema'
import type { SignUpTicket } from '@/services/account/sign-in.service'

import { ResendButton } from '../gate/ResendButton'
import { Step } from '../gate/Step'

interface CodeStepProps {
	details: AddressInput
	onChecked: (ticket: SignUpTicket) => void
	onBack: () => void
}

export function CodeStep({ details, onChecked, onBack }: CodeStepProps) {
	const { account } = useServices()
	const form = useAppForm(codeFormSchema, { code: '' }, async ({ code }) =>
		onChecked(await account.checkSignUpCode(details, code))
	)

	return (
		<Step
			number={2}
			of={3}
			title='Check your inbox'
			message={`Enter the ${CODE_DIGITS} digits that we sent to ${details.email}.`}
			onBack={onBack}
		>
			<Field
				form={form}
				name='code'
				label='Code'
				kind='code'
				autoFocus
				className='mb-2'
			/>
			<SubmitButton form={form} label='Continue' />
			<ResendButton send={() => account.mailSignUpCode(details)} />
		</Step>
	)
}
