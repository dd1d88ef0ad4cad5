import { LIMITS } from '@waxfold/protocol'
import { View } from 'react-native'

import { Text } from '@/components/ui/text/Text'
import { useSettled } from '@/hooks/useSettled'

import { newPassphraseSchema } from '@/schemas/account.schema'
import { cn } from '@/utils/cn'

const WEAK = {
	bars: 1,
	fill: 'bg-danger',
	tone: 'danger',
	words: 'Weak. Try four unrelated words.'
} as const
const FAIR = {
	bars: 2,
	fill: 'bg-seal',
	tone: 'seal',
	words: 'Fair. Another word would help.'
} as const
const STRONG = { bars: 3, fill: 'bg-ok', tone: 'ok', words: 'Strong' } as const
const BY_SCORE = [WEAK, WEAK, WEAK, FAIR, STRONG]

export function StrengthHint({
	passphrase,
	known
}: {
	passphrase: string
	known: string[]
}) {
	const outcome = useSettled(passphrase, async text => {
		if (!newPassphraseSchema.safeParse(text).success) return undefined
		const { strengthOf } = await import('@/libs/strength')
		return BY_SCORE[strengthOf(text, known)]
	})
	const level = outcome?.status === 'fulfilled' ? outcome.value : undefined

	return (
		<View className='gap-1.5'>
			<View className='flex-row gap-1'>
				{[1, 2, 3].map(bar => (
					<View
						key={bar}
						className={cn(
							'h-1 flex-1 rounded-full',
							level && bar <= level.bars ? level.fill : 'bg-line'
						)}
					/>
				))}
			</View>
			<Text
				aria-live={level ? 'polite' : 'off'}
				variant='caption'
				tone={level?.tone ?? 'soft'}
			>
				{level?.words ??
					`${LIMITS.minPassphraseLength} characters or more. A few words work well.`}
			</Text>
		</View>
	)
}
