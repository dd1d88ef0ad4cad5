import { useMemo } from 'react'

import {
	ConfirmDialog,
	type Question
} from '@/components/ui/dialog/ConfirmDialog'
import { type Prompt, PromptDialog } from '@/components/ui/dialog/PromptDialog'

import { useOverlay } from './useOverlay'

export function useDialogs() {
	const present = useOverlay()

	return useMemo(() => {
		const confirm = async (question: Question) =>
			(await present<true>(close => (
				<ConfirmDialog {...question} onClose={close} />
			))) ?? false

		return {
			confirm,
			inform: (title: string, message: string) =>
				confirm({ title, message, action: 'OK', cancel: null }),
			/** Resolves to undefined if the user cancels. */
			prompt: (prompt: Prompt) =>
				present<string>(close => (
					<PromptDialog {...prompt} onClose={close} />
				))
		}
	}, [present])
}
