import { createContext } from 'react'

import { useProvided } from '@/hooks/useProvided'

import type { ShownMessage } from '@/store/threads/messages.selectors'

/** What the parts of an open thread can ask of each other. */
export interface ThreadControls {
	id: string
	jumpTo(number: number): void
	reply(message: ShownMessage): void
	edit(message: ShownMessage): void
	toggleSelected(message: ShownMessage): void
}

export const ThreadContext = createContext<ThreadControls | null>(null)

export const useThreadControls = () => useProvided(ThreadContext)
