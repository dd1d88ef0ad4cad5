import { type Path, useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Field } from '@/components/ui/field/Field'
import type { AppForm } from '@/hooks/useAppForm'

import { StrengthHint } from './StrengthHint'

type TypedTwice = { passphrase: string; repeat: string }

interface PassphraseFieldsProps<Input extends TypedTwice, Output> {
	form: AppForm<Input, Output>
	/** What a guesser would try first. */
	known: string[]
	autoFocus?: boolean
}

export function PassphraseFields<Input extends TypedTwice, Output>({
	form,
	known,
	autoFocus
}: PassphraseFieldsProps<Input, Output>) {
	const first = 'passphrase' as Path<Input>
	const second = 'repeat' as Path<Input>
	const passphrase = useWatch({ control: form.control, name: first })

	return (
		<>
			<View className='gap-2'>
				<Field
					form={form}
					name={first}
					next={second}
					label='Passphrase'
					kind='secret'
					autoFocus={autoFocus}
				/>
				<StrengthHint passphrase={passphrase} known={known} />
			</View>
			<Field
				form={form}
				name={second}
				label='Repeat passphrase'
				kind='secret'
			/>
		</>
	)
}
