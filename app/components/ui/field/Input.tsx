import type { Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'

import { useColours } from '@/hooks/useColours'

import { cn } from '@/utils/cn'

export interface InputProps extends TextInputProps {
	ref?: Ref<TextInput>
}

/** Classes for the view around an `Input`, which shows its focus. */
export const INPUT_FRAME =
	'flex-row items-center rounded-xl web:-outline-offset-1 web:outline-link web:has-[.framed:focus]:outline web:has-[.framed:focus]:outline-2'

/** Bare text entry in the app's type and colours. */
export function Input({ className, ...props }: InputProps) {
	const { soft, link } = useColours()
	return (
		<TextInput
			// A browser would keep what is typed, unencrypted, to suggest or restore it.
			autoComplete='off'
			placeholderTextColor={soft}
			cursorColor={link}
			className={cn(
				'framed min-w-0 flex-1 self-stretch rounded-xl font-normal text-[15px] text-ink',
				className
			)}
			{...props}
		/>
	)
}
