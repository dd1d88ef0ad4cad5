import { LIMITS } from '@waxfold/protocol'

import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { useAppForm } from '@/hooks/useAppForm'
import { useGateNavigation } from '@/hooks/useGateNavigation'
import { useServices } from '@/hooks/useServices'

import { type SignUpInput, signUpSchema } from '@/schemas/account.schema'

import { Step } from '../gate/Step'

interface DetailsStepProps {
	details: SignUpInput
	onMailed: (details: SignUpInput) => void
}

export function DetailsStep({ details, onMailed }: DetailsStepProps) {
	const { account } = useServices()
	const { goBack } = useGateNavigation()
	const form = useAppForm(signUpSchema, details, async values => {
		await account.mailSignUpCode(values)
		onMailed(values)
	})

	return (
		<Step
			number={1}
			of={3}
			title='Create account'
			message={`Your e-mail address is how others on ${new URL(details.server).host} find you.`}
			onBack={goBack}
		>
			<Field
				form={form}
				name='name'
				next='email'
				label='Name'
				kind='name'
				autoFocus
			/>
			<Field
				form={form}
				name='email'
				next='password'
				label='E-mail'
				kind='email'
				placeholder='you@example.org'
			/>
			<Field
				form={form}
				name='password'
				label='Password'
				kind='newPassword'
				hint={`At least ${LIMITS.minPasswordLength} characters`}
				className='mb-2'
			/>
			<SubmitButton form={form} label='Continue' />
		</Step>
	)
}
