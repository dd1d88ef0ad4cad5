import { useMemo } from 'react'
import { Platform } from 'react-native'

import { Text } from '@/components/ui/text/Text'
import { useAction } from '@/hooks/useAction'
import { useSession } from '@/hooks/useSession'

import { splitLinks } from '@/libs/messages/links'
import { cn } from '@/utils/cn'

const ONLY_EMOJI =
	/^(?:\p{Extended_Pictographic}[\ufe0f\u{1f3fb}-\u{1f3ff}]?\u200d?){1,4}$/u

export function MessageText({
	text,
	onBrand
}: {
	text: string
	onBrand: boolean
}) {
	const [open] = useAction(useSession().platform.links.open)
	const parts = useMemo(() => splitLinks(text), [text])
	// A browser's own link can be inspected, copied and opened in a new tab.
	const linkTo = (href: string) =>
		Platform.select<object>({
			web: {
				href,
				hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' }
			},
			default: { onPress: () => open(href) }
		})

	return (
		<Text
			tone={onBrand ? 'white' : 'ink'}
			className={cn(
				'max-w-full shrink grow',
				ONLY_EMOJI.test(text) && 'text-[32px] leading-10'
			)}
		>
			{parts.map(({ text, href }, index) =>
				href ? (
					<Text
						key={index}
						role='link'
						tone={onBrand ? 'white' : 'link'}
						className='underline'
						{...linkTo(href)}
					>
						{text}
					</Text>
				) : (
					text
				)
			)}
		</Text>
	)
}
