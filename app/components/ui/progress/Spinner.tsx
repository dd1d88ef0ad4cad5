import { ActivityIndicator } from 'react-native'

import { useColours } from '@/hooks/useColours'

import type { Colour } from '@/config/theme.config'

interface SpinnerProps {
	tone?: Colour
	/** Leave it out where words beside the spinner say what is going on. */
	label?: string
}

export function Spinner({ tone = 'link', label }: SpinnerProps) {
	return (
		<ActivityIndicator
			aria-label={label}
			aria-hidden={!label}
			color={useColours()[tone]}
		/>
	)
}
