import { useEffect } from 'react'
import { ScrollView, View } from 'react-native'
import { z } from 'zod'

import { useAppForm } from '@/hooks/useAppForm'

import { SubmitButton } from '../button/SubmitButton'
import { Field } from '../field/Field'
import { Text } from '../text/Text'

const schema = z.object({
	password: z.string().min(1, 'Enter the PDF’s password')
})

interface PasswordPromptProps {
	/** A new object each time the viewer asks. */
	request: { wrong: boolean }
	onAnswer: (password: string) => void
}

export function PasswordPrompt({ request, onAnswer }: PasswordPromptProps) {
	const form = useAppForm(schema, { password: '' }, ({ password }) =>
		onAnswer(password)
	)
	const { setError } = form
	useEffect(() => {
		if (request.wrong)
			setError('password', { message: 'Wrong password. Try again.' })
	}, [request, setError])

	// At the top, where a phone's keyboard does not reach.
	return (
		<ScrollView
			keyboardShouldPersistTaps='handled'
			contentContainerClassName='p-4'
		>
			<View className='w-full max-w-sm gap-3 self-center rounded-2xl bg-surface p-4'>
				<Text variant='heading'>This PDF has its own password</Text>
				<Field
					form={form}
					name='password'
					label='PDF password'
					hint='It was set by whoever made the PDF. Waxfold does not keep it.'
					kind='password'
					autoComplete='off'
				/>
				<SubmitButton form={form} label='Open' />
			</View>
		</ScrollView>
	)
}
