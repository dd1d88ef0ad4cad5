import { View } from 'react-native'

import { Banner } from '../banner/Banner'
import { Button, type ButtonProps } from './Button'

interface SubmitButtonProps extends ButtonProps {
	form: { submit: () => void; busy: boolean; failure: string | undefined }
}

/** A form's main button, under the reason why it last failed. */
export function SubmitButton({ form, ...props }: SubmitButtonProps) {
	return (
		<View className='gap-3'>
			{form.failure && <Banner tone='danger' message={form.failure} />}
			<Button busy={form.busy} onPress={form.submit} {...props} />
		</View>
	)
}
