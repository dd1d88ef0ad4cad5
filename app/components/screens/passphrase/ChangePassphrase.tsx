import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { Text } from '@/components/ui/text/Text'
import { toast } from '@/components/ui/toast/toast'
import { useAppForm } from '@/hooks/useAppForm'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useServices } from '@/hooks/useServices'
import { useSession } from '@/hooks/useSession'

import { passphraseChangeFormSchema } from '@/schemas/account-forms.schema'

import { PassphraseFields } from './PassphraseFields'

export function ChangePassphrase() {
	const { account } = useServices()
	const { me } = useSession()
	const { back } = useAppNavigation()
	const form = useAppForm(
		passphraseChangeFormSchema,
		{ password: '', passphrase: '', repeat: '' },
		async ({ password, passphrase }) => {
			await account.changePassphrase(password, passphrase)
			toast.show('Passphrase changed')
			back()
		}
	)

	return (
		<FormScreen header={<Header title='Change passphrase' />}>
			<Text tone='soft'>
				Enter the password that you sign in with, then the new
				passphrase. Your documents, messages and fingerprint stay as
				they are. A lost passphrase cannot be recovered, so write it
				down.
			</Text>
			<Field
				form={form}
				name='password'
				next='passphrase'
				label='Password'
				kind='password'
				autoFocus
			/>
			<PassphraseFields form={form} known={[me.display_name, me.email]} />
			<SubmitButton
				form={form}
				label='Change passphrase'
				className='mt-2'
			/>
		</FormScreen>
	)
}
