import type { ComponentProps } from 'react'

import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Text } from '@/components/ui/text/Text'

interface SendButtonProps extends Pick<
	ComponentProps<typeof SubmitButton>,
	'form'
> {
	recipients: number
}

export function SendButton({ form, recipients }: SendButtonProps) {
	return (
		<>
			{recipients > 1 && (
				<Text variant='caption' tone='soft' className='text-center'>
					Each gets their own message and won’t see the{' '}
					{recipients > 2 ? 'others' : 'other'}.
				</Text>
			)}
			<SubmitButton form={form} label='Send' />
		</>
	)
}
