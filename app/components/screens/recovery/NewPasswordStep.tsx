import { LIMITS } from '@waxfold/protocol'

import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { useAppForm } from '@/hooks/useAppForm'
import { useServices } from '@/hooks/useServices'

import {
	type AddressInput,
	passwordResetSchema
} from '@/schemas/account.schema'

import { ResendButton } from '../gate/ResendButton'
import { Step } from '../gate/Step'

export function NewPasswordStep({
	address,
	onBack
}: {
	address: AddressInput
	onBack: () => void
}) {
	const { account } = useServices()
	const form = useAppForm(
		passwordResetSchema,
		{ ...address, code: '', password: '' },
		async values => {
			await account.resetPassword(values)
			await account.signIn(values)
		}
	)

	return (
		<Step
			number={2}
			of={2}
			title='Set a new password'
			message={`If ${address.email} has an account, a code is on its way there.`}
			onBack={onBack}
		>
			<Field
				form={form}
				name='code'
				next='password'
				label='Code'
				kind='code'
				autoFocus
			/>
			<Field
				form={form}
				name='password'
				label='New password'
				kind='newPassword'
				hint={`At least ${LIMITS.minPasswordLength} characters`}
				className='mb-2'
			/>
			<SubmitButton form={form} label='Set password' />
			<ResendButton send={() => account.mailPasswordCode(address)} />
		</Step>
	)
}
