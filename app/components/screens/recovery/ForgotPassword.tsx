import { useState } from 'react'

import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { useAppForm } from '@/hooks/useAppForm'
import { useGateNavigation } from '@/hooks/useGateNavigation'
import { useProvided } from '@/hooks/useProvided'
import { useServices } from '@/hooks/useServices'
import { AddressContext } from '@/providers/AddressProvider'

import { type AddressInput, addressSchema } from '@/schemas/account.schema'

import { Step } from '../gate/Step'
import { NewPasswordStep } from './NewPasswordStep'

export function ForgotPassword() {
	const { account } = useServices()
	const { goBack } = useGateNavigation()
	const [address] = useProvided(AddressContext)
	const [mailed, setMailed] = useState<AddressInput | null>(null)
	const form = useAppForm(addressSchema, address, async values => {
		await account.mailPasswordCode(values)
		setMailed(values)
	})

	if (mailed)
		return (
			<NewPasswordStep address={mailed} onBack={() => setMailed(null)} />
		)
	return (
		<Step
			number={1}
			of={2}
			title='Forgot password'
			message='We will mail you a code for setting a new one. You still need your passphrase to open your vault.'
			onBack={goBack}
		>
			<Field
				form={form}
				name='email'
				label='E-mail'
				kind='email'
				placeholder='you@example.org'
				autoFocus
				className='mb-2'
			/>
			<SubmitButton form={form} label='Continue' />
		</Step>
	)
}
