import Timer from 'lucide-react-native/icons/timer'
import { View } from 'react-native'

import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { useAppForm } from '@/hooks/useAppForm'
import { useGate } from '@/hooks/useGate'
import { useGateNavigation } from '@/hooks/useGateNavigation'
import { useServices } from '@/hooks/useServices'

import { unlockFormSchema } from '@/schemas/account-forms.schema'
import { plural } from '@/utils/format'

import { SignOutButton } from '../gate/SignOutButton'
import { Welcome } from '../gate/Welcome'
import { BiometricButton } from './BiometricButton'
import { useSecondsUntil } from './useSecondsUntil'

export function Unlock() {
	const { account, gate } = useServices()
	const { phase, email, waitUntil, biometricsEnabled } = useGate()
	const { navigate } = useGateNavigation()
	const wait = useSecondsUntil(waitUntil)
	const isLock = phase === 'locked'
	const offersBiometrics = isLock && biometricsEnabled

	const form = useAppForm(
		unlockFormSchema,
		{ passphrase: '' },
		({ passphrase }) =>
			account.unlock(passphrase).catch((error: unknown) => {
				// The countdown words a refusal that comes with a wait.
				if (gate.getState().waitUntil <= Date.now()) throw error
			})
	)

	return (
		<Welcome
			title={isLock ? 'Waxfold is locked' : 'Unlock your vault'}
			message={`Enter the passphrase for\n${email}`}
		>
			<Field
				form={form}
				name='passphrase'
				label='Passphrase'
				kind='secret'
				autoFocus={!offersBiometrics}
				className='mb-2'
			/>
			{wait > 0 && (
				<Banner
					role='timer'
					tone='seal'
					icon={Timer}
					message={`Too many wrong tries. Wait ${plural(wait, 'second')}.`}
				/>
			)}
			<SubmitButton form={form} label='Unlock' disabled={wait > 0} />
			{offersBiometrics && <BiometricButton />}
			<View className='-mx-2 flex-row flex-wrap justify-between'>
				<Button
					label='Lost passphrase'
					variant='link'
					onPress={() => navigate('LostPassphrase')}
				/>
				<SignOutButton label='Sign out' variant='plain' />
			</View>
		</Welcome>
	)
}
