import { View } from 'react-native'

import { Button } from '../button/Button'

export interface Answers {
	/** The label of the button that goes ahead. */
	action: string
	/** The label of the other button, or null for none. */
	cancel?: string | null
	danger?: boolean
}

interface DialogButtonsProps extends Answers {
	busy?: boolean
	onAction: () => void
	onCancel: () => void
}

export function DialogButtons({
	action,
	cancel = 'Cancel',
	danger,
	busy,
	onAction,
	onCancel
}: DialogButtonsProps) {
	return (
		<View className='mt-1 flex-row flex-wrap-reverse gap-3'>
			{cancel && (
				<Button
					label={cancel}
					variant='quiet'
					className='min-w-28 grow'
					onPress={() => onCancel()}
				/>
			)}
			<Button
				label={action}
				variant={danger ? 'danger' : 'primary'}
				busy={busy}
				className='min-w-28 max-w-full grow'
				onPress={onAction}
			/>
		</View>
	)
}
