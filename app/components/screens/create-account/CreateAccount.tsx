import { useState } from 'react'

import { useProvided } from '@/hooks/useProvided'
import { AddressContext } from '@/providers/AddressProvider'

import type { SignUpTicket } from '@/services/account/sign-in.service'

import { CodeStep } from './CodeStep'
import { DetailsStep } from './DetailsStep'
import { KeysStep } from './KeysStep'

export function CreateAccount() {
	const [address] = useProvided(AddressContext)
	const [details, setDetails] = useState({
		...address,
		name: '',
		password: ''
	})
	const [progress, setProgress] = useState<'new' | 'mailed' | SignUpTicket>(
		'new'
	)
	const startAgain = () => setProgress('new')

	if (progress === 'new')
		return (
			<DetailsStep
				details={details}
				onMailed={checked => {
					setDetails(checked)
					setProgress('mailed')
				}}
			/>
		)
	if (progress === 'mailed')
		return (
			<CodeStep
				details={details}
				onChecked={setProgress}
				onBack={startAgain}
			/>
		)
	return <KeysStep details={details} ticket={progress} onBack={startAgain} />
}
