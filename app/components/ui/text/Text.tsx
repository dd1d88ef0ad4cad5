import { type VariantProps, cva } from 'class-variance-authority'
import { Text as NativeText, type TextProps } from 'react-native'

import { cn } from '@/utils/cn'

const text = cva('', {
	variants: {
		variant: {
			title: 'font-semibold text-2xl tracking-tight',
			heading: 'font-semibold text-lg',
			label: 'font-medium text-base',
			body: 'font-normal text-base',
			caption: 'font-normal text-sm',
			tiny: 'font-normal text-xs'
		},
		tone: {
			ink: 'text-ink',
			soft: 'text-soft',
			link: 'text-link',
			seal: 'text-seal',
			ok: 'text-ok',
			danger: 'text-danger',
			white: 'text-white'
		}
	},
	defaultVariants: { variant: 'body', tone: 'ink' }
})

export type Tone = NonNullable<VariantProps<typeof text>['tone']>

export function Text({
	variant,
	tone,
	className,
	...props
}: TextProps & VariantProps<typeof text>) {
	return (
		<NativeText
			className={cn(text({ variant, tone }), className)}
			{...props}
		/>
	)
}
