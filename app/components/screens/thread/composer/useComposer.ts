import { useState } from 'react'

import { toast } from '@/components/ui/toast/toast'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { previewOf } from '@/libs/messages/entries'
import { messageTextSchema } from '@/schemas/message.schema'
import { NO_DRAFT } from '@/store/threads/drafts.slice'
import {
	type ShownMessage,
	selectMessages
} from '@/store/threads/messages.selectors'

import { useThreadControls } from '../thread.context'

/** The text being written: the thread's saved draft or, while editing, a copy of that message. */
export function useComposer(
	editing: ShownMessage | undefined,
	onEndEdit: () => void
) {
	const { id, edit } = useThreadControls()
	const { me, store, threads } = useSession()
	const draftNow = () => store.getState().messageDrafts.entities[id]
	const draft = useAppSelector(state => state.messageDrafts.entities[id])
	const original = editing ? previewOf(editing.body) : ''
	const [edited, setEdited] = useState(original)
	const text = editing ? edited : (draft?.text ?? '')
	const canSend = messageTextSchema.safeParse(text).success

	function sendDraft() {
		const sent = draftNow()
		if (!sent) return
		threads.say(id, sent.text, sent.reply_to).catch((error: unknown) => {
			threads.saveDraft(id, {
				...sent,
				text: sent.text + (draftNow()?.text ?? '')
			})
			toast.error(error)
		})
		threads.saveDraft(id, NO_DRAFT)
	}

	const [saveEdit] = useAction(async (message: ShownMessage) => {
		if (edited.trim() !== original) await threads.edit(id, message, edited)
		onEndEdit()
	})

	return {
		text,
		canSend,
		replyTo: editing ? undefined : draft?.reply_to,
		send: () => canSend && (editing ? saveEdit(editing) : sendDraft()),
		cancel: editing
			? onEndEdit
			: () => threads.saveDraft(id, { reply_to: undefined }),

		type(next: string) {
			if (editing) return setEdited(next)
			threads.saveDraft(id, { text: next })
			if (next) threads.typing(id)
		},

		editLast() {
			const last = selectMessages(store.getState(), id).findLast(
				({ sender_id, body, queued }) =>
					sender_id === me.id && body.type === 'text' && !queued
			)
			if (last) edit(last)
		}
	}
}
