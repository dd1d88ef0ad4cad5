import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { FormScreen } from '@/components/layout/FormScreen'

import { cn } from '@/utils/cn'

/** One narrow column, for the screens outside a session. */
export function GateScreen({
	className,
	children
}: PropsWithChildren<{ className?: string }>) {
	return (
		<View role='main' className='flex-1 bg-canvas'>
			<FormScreen
				className={cn(
					'max-w-[424px] justify-center gap-3.5 px-8 py-6',
					className
				)}
			>
				{children}
			</FormScreen>
		</View>
	)
}
