import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Banner } from '../banner/Banner'
import { Button, type ButtonProps } from './Button'

interface SubmitButtonProps extends ButtonProps {
	form: { submit: () => void; busy: boolean; failure: string | undefined }
	/** Lesser buttons, which share its row. */
	beside?: ReactNode
}

/** A form's main button, under the reason why it last failed. */
export function SubmitButton({ form, beside, ...props }: SubmitButtonProps) {
	return (
		<View className='gap-3'>
			{form.failure && <Banner tone='danger' message={form.failure} />}
			<View className='flex-row gap-2'>
				{beside}
				<View className='shrink grow'>
					<Button busy={form.busy} onPress={form.submit} {...props} />
				</View>
			</View>
		</View>
	)
}
