import { View } from 'react-native'

import { Text } from '@/components/ui/text/Text'

import { fingerprintGroups } from '@/libs/e2ee/public-identity'

export function Fingerprint({ of }: { of: { fingerprint: string } }) {
	const groups = fingerprintGroups(of.fingerprint)
	return (
		<View
			accessible
			role='group'
			aria-label={`Fingerprint ${groups.join(' ')}`}
			className='w-full max-w-sm flex-row flex-wrap gap-y-2 self-center px-2 py-4'
		>
			{groups.map((digits, index) => (
				<Text
					key={index}
					variant='label'
					maxFontSizeMultiplier={1.2}
					className='w-1/4 text-center text-lg tracking-wider web:tabular-nums'
				>
					{digits}
				</Text>
			))}
		</View>
	)
}
