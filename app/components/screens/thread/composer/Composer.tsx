import { LIMITS, textLength } from '@waxfold/protocol'
import Check from 'lucide-react-native/icons/check'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef } from 'react'
import { type TextInput, View } from 'react-native'

import { IconButton } from '@/components/ui/button/IconButton'
import { INPUT_FRAME } from '@/components/ui/field/Input'
import { Text } from '@/components/ui/text/Text'
import { useEscape } from '@/hooks/useEscape'
import { useIsShown } from '@/hooks/useIsShown'

import type { ShownMessage } from '@/store/threads/messages.selectors'
import { cn } from '@/utils/cn'
import { plural } from '@/utils/format'

import { AttachButton } from '../../share/AttachButton'
import { Quote } from '../list/Quote'
import { hasMouse } from '../pointer'
import { useThreadControls } from '../thread.context'
import { MessageInput } from './MessageInput'
import { useComposer } from './useComposer'

const COUNT_FROM = LIMITS.messageLength - 200

interface ComposerProps {
	editing?: ShownMessage
	onEndEdit: () => void
}

function Counter({ text }: { text: string }) {
	const length = textLength(text.trim())
	const over = length - LIMITS.messageLength
	if (length < COUNT_FROM) return null
	return (
		<Text
			role='status'
			variant='tiny'
			tone={over > 0 ? 'danger' : 'soft'}
			className='px-4 pt-2 text-right'
		>
			{over > 0
				? `${plural(over, 'character')} too many`
				: `${plural(length, 'character')} of ${LIMITS.messageLength.toLocaleString('en-GB')}`}
		</Text>
	)
}

export function Composer({ editing, onEndEdit }: ComposerProps) {
	const { id } = useThreadControls()
	const composer = useComposer(editing, onEndEdit)
	const input = useRef<TextInput>(null)
	const quoted = editing ?? composer.replyTo
	const isShown = useIsShown()

	useEscape(composer.cancel, quoted !== undefined)
	useEffect(() => {
		if (!isShown || !(quoted ?? hasMouse)) return
		// A menu that is closing gives the focus back to its opener first.
		const frame = requestAnimationFrame(() => input.current?.focus())
		return () => cancelAnimationFrame(frame)
	}, [isShown, quoted])

	return (
		<View className='border-t border-line bg-surface'>
			{quoted && (
				<View className='flex-row items-center pl-4 pr-3 pt-2'>
					<Quote
						target={quoted}
						label={editing && 'Editing'}
						className='flex-1'
					/>
					<IconButton
						label={editing ? 'Cancel editing' : 'Cancel reply'}
						icon={X}
						size={18}
						onPress={composer.cancel}
					/>
				</View>
			)}
			<Counter text={composer.text} />
			<View
				className={cn(
					'flex-row items-end py-2.5 pr-3',
					editing ? 'pl-3' : 'pl-1'
				)}
			>
				{!editing && <AttachButton threadId={id} />}
				<View
					className={cn(
						INPUT_FRAME,
						'mr-3 flex-1 rounded-[22px] bg-raised'
					)}
				>
					<MessageInput
						ref={input}
						aria-label='Message'
						placeholder='Message'
						value={composer.text}
						onChangeText={composer.type}
						onSend={composer.send}
						onEditLast={composer.editLast}
						className='max-h-40 min-h-11 px-4 py-3 leading-5'
					/>
				</View>
				<IconButton
					label={editing ? 'Save' : 'Send'}
					icon={editing ? Check : SendHorizontal}
					variant='primary'
					size={20}
					disabled={!composer.canSend}
					onPress={() => {
						composer.send()
						input.current?.focus()
					}}
				/>
			</View>
		</View>
	)
}
