import { Pressable } from 'react-native'

export interface BackdropProps {
	className: string
	onDismiss: () => void
}

export function Backdrop({ className, onDismiss }: BackdropProps) {
	return (
		<Pressable
			role='button'
			aria-label='Dismiss'
			className={className}
			onPress={onDismiss}
		/>
	)
}
