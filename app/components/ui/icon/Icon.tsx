import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'

import { useColours } from '@/hooks/useColours'

import type { Colour } from '@/config/theme.config'

interface IconProps {
	/** From `lucide-react-native/icons/<name>`: the package's index holds every icon. */
	icon: LucideIcon
	tone?: Colour
	size?: number
}

const RIGID = { flexShrink: 0 }

export const Icon = memo(function Icon({
	icon: Shape,
	tone = 'soft',
	size = 20
}: IconProps) {
	return (
		<Shape
			aria-hidden
			color={useColours()[tone]}
			size={size}
			strokeWidth={size < 18 ? 2 : 1.75}
			style={RIGID}
		/>
	)
})
