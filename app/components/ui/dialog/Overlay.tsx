import { type PropsWithChildren, use } from 'react'
import { Modal, Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AboveKeyboard } from '@/components/layout/keyboard/Keyboard'
import { VisibilityContext } from '@/providers/OverlayProvider'

import { cn } from '@/utils/cn'

import { Backdrop } from './Backdrop'

interface OverlayProps {
	label: string
	onClose: () => void
	dimmed?: boolean
	className?: string
}

/** Classes for the panel that an overlay holds. */
export const PANEL =
	'rising z-10 overflow-hidden border border-line bg-surface web:shadow-2xl'

/** Covers the app and holds the focus. Esc, Back or a press outside closes it. */
export function Overlay({
	label,
	onClose,
	dimmed = true,
	className,
	children
}: PropsWithChildren<OverlayProps>) {
	const { visible, onDismiss } = use(VisibilityContext)
	const { top } = useSafeAreaInsets()

	return (
		<Modal
			aria-label={label}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={['portrait', 'landscape']}
			// A browser's modal ignores the keyboard until its animation ends.
			animationType={Platform.OS === 'web' ? 'none' : 'fade'}
			visible={visible}
			onDismiss={onDismiss}
			onRequestClose={() => onClose()}
		>
			<AboveKeyboard>
				<View
					className={cn('flex-1', className)}
					style={{ paddingTop: top + 16 }}
				>
					{children}
					<Backdrop
						className={cn(
							'absolute inset-0',
							dimmed && 'bg-scrim/60'
						)}
						onDismiss={() => onClose()}
					/>
				</View>
			</AboveKeyboard>
		</Modal>
	)
}
