import { memo } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Text } from '../text/Text'

const GROUNDS = [
	'bg-pine',
	'bg-clay',
	'bg-ocean',
	'bg-rose',
	'bg-plum',
	'bg-denim'
]

const groundOf = (name: string) =>
	GROUNDS[
		[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
			GROUNDS.length
	]

const initialOf = (name: string) =>
	(/[\p{L}\p{N}]/u.exec(name)?.[0] ?? [...name][0])?.toUpperCase()

export const Avatar = memo(function Avatar({
	name,
	size = 40
}: {
	name: string
	size?: number
}) {
	return (
		<View
			aria-hidden
			className={cn(
				'items-center justify-center rounded-full',
				groundOf(name)
			)}
			style={{ width: size, height: size }}
		>
			<Text
				variant='heading'
				tone='white'
				allowFontScaling={false}
				className='select-none'
				style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
			>
				{initialOf(name)}
			</Text>
		</View>
	)
})
