import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'
import { useAction } from '@/hooks/useAction'
import { useAppForm } from '@/hooks/useAppForm'
import { useGate } from '@/hooks/useGate'
import { useGateNavigation } from '@/hooks/useGateNavigation'
import { useProvided } from '@/hooks/useProvided'
import { useServices } from '@/hooks/useServices'
import type { GateScreenName } from '@/navigation/gate.routes'
import { AddressContext } from '@/providers/AddressProvider'

import { serverUrlSchema, signInSchema } from '@/schemas/account.schema'

import { Welcome } from '../gate/Welcome'
import { useServerCheck } from './useServerCheck'

const ANSWERS = (
	<View accessible role='img' aria-label='Connected'>
		<Icon icon={CircleCheck} tone='ok' />
	</View>
)

export function SignIn() {
	const { account } = useServices()
	const { notice } = useGate()
	const { navigate } = useGateNavigation()
	const [address, setAddress] = useProvided(AddressContext)
	const signIn = useAppForm(
		signInSchema,
		{ ...address, password: '' },
		account.signIn
	)
	const [isTypingServer, setTypingServer] = useState(false)
	const server = useServerCheck(
		useWatch({ control: signIn.control, name: 'server' }),
		isTypingServer
	)
	const form = { ...signIn, submit: server.leave ?? signIn.submit }

	const [goTo] = useAction(async (screen: GateScreenName) => {
		if (server.leave) return server.leave()
		if (!(await form.trigger('server', { shouldFocus: true }))) return
		const typed = form.getValues()
		setAddress({
			server: serverUrlSchema.parse(typed.server),
			email: typed.email
		})
		navigate(screen)
	})

	return (
		<Welcome
			title='Waxfold'
			message={
				'Your papers and messages,\nreadable only by the people you choose.'
			}
		>
			{notice && <Banner tone='seal' message={notice} />}
			<Field
				form={form}
				name='server'
				next='email'
				label='Server'
				kind='address'
				placeholder='vault.example.org'
				onFocus={() => setTypingServer(true)}
				onBlur={() => setTypingServer(false)}
				hint={server.hint}
				trailing={server.answers && ANSWERS}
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
				kind='password'
				className='mb-2'
			/>
			<SubmitButton form={form} label='Sign in' />
			<View className='-mt-2 items-center'>
				<View className='flex-row flex-wrap items-center justify-center'>
					<Text tone='soft'>New here?</Text>
					<Button
						label='Create account'
						variant='link'
						className='px-1.5'
						onPress={() => goTo('CreateAccount')}
					/>
				</View>
				<Button
					label='Forgot password'
					variant='plain'
					onPress={() => goTo('ForgotPassword')}
				/>
			</View>
		</Welcome>
	)
}
