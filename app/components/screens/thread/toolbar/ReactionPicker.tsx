import SmilePlus from 'lucide-react-native/icons/smile-plus'
import { useState } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/button/IconButton'
import { Text } from '@/components/ui/text/Text'
import { Touchable } from '@/components/ui/touchable/Touchable'
import { arrowKeysAmong } from '@/components/ui/touchable/browser-events'

import { cn } from '@/utils/cn'

const EMOJI =
	'👍 ❤️ 😂 😮 🙏 😢 👎 ✅ ❌ 👀 🎉 👏 🙌 👌 💪 🤝 🤞 👋 😀 😊 😍 🥰 😘 😉 😅 😎 🤔 🙄 😬 😴 😭 😡 🤯 🤗 🔥 💯 ⭐ ❓ ❗ ⏰ 📄 🎂'.split(
		' '
	)
const QUICK = 5

interface ReactionPickerProps {
	chosen?: string
	onChoose: (emoji: string | null) => void
}

export function ReactionPicker({ chosen, onChoose }: ReactionPickerProps) {
	const [showsAll, setShowsAll] = useState(false)
	return (
		<View
			role='group'
			aria-label='React'
			className='mb-1 flex-row flex-wrap border-b border-line pb-1.5'
			{...arrowKeysAmong('button')}
		>
			{(showsAll ? EMOJI : EMOJI.slice(0, QUICK)).map(emoji => (
				<Touchable
					key={emoji}
					aria-label={
						emoji === chosen
							? `Take back ${emoji}`
							: `React with ${emoji}`
					}
					className={cn(
						'h-11 w-1/6 items-center justify-center rounded-xl web:hover:bg-raised',
						emoji === chosen && 'bg-raised'
					)}
					onPress={() => onChoose(emoji === chosen ? null : emoji)}
				>
					<Text
						allowFontScaling={false}
						className='text-[22px] leading-8'
					>
						{emoji}
					</Text>
				</Touchable>
			))}
			{!showsAll && (
				<IconButton
					label='More reactions'
					icon={SmilePlus}
					className='w-1/6 rounded-xl'
					onPress={() => setShowsAll(true)}
				/>
			)}
		</View>
	)
}
