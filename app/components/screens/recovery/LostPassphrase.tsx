import KeyRound from 'lucide-react-native/icons/key-round'
import LogIn from 'lucide-react-native/icons/log-in'
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'
import { useState } from 'react'

import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { useAction } from '@/hooks/useAction'
import { useAppForm } from '@/hooks/useAppForm'
import { useGate } from '@/hooks/useGate'
import { useGateNavigation } from '@/hooks/useGateNavigation'
import { useServices } from '@/hooks/useServices'

import { keyResetSchema } from '@/schemas/account.schema'

import { Step } from '../gate/Step'
import { NewKeysStep } from './NewKeysStep'

const passwordStepSchema = keyResetSchema.pick({ password: true })

export function LostPassphrase() {
	const { account } = useServices()
	const { phase } = useGate()
	const { goBack } = useGateNavigation()
	const [signInAgain] = useAction(() => account.signInAgain())
	const [password, setPassword] = useState<string | null>(null)
	const form = useAppForm(
		passwordStepSchema,
		{ password: '' },
		async values => {
			await account.mailKeyResetCode(values.password)
			setPassword(values.password)
		}
	)

	if (password)
		return (
			<NewKeysStep password={password} onBack={() => setPassword(null)} />
		)
	return (
		<Step
			number={1}
			of={2}
			title='Lost passphrase'
			message='Nobody can recover it, but you can go on.'
			onBack={goBack}
		>
			<Card>
				<ListRow
					icon={MonitorSmartphone}
					title='Still unlocked on another device?'
					subtitle='Set a new passphrase in its Settings instead. You keep everything.'
					wrap
				/>
				{phase === 'locked' && (
					<ListRow
						icon={LogIn}
						title='Changed it on another device?'
						subtitle='Sign in again'
						subtitleTone='link'
						wrap
						chevron
						onPress={signInAgain}
					/>
				)}
				<ListRow
					icon={KeyRound}
					title='Otherwise, start with new keys'
					subtitle='You keep your account, but can no longer read your documents and messages. It takes your password and a mailed code.'
					wrap
				/>
			</Card>
			<Field
				form={form}
				name='password'
				label='Password'
				kind='password'
				className='mb-2'
			/>
			<SubmitButton form={form} label='Continue' />
		</Step>
	)
}
