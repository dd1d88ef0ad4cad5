import { useRef, useState } from 'react'

import { toast } from '@/components/ui/toast/toast'

/** Runs what a press starts. A second press meanwhile does nothing, and a failure is shown. */
export function useAction<Args extends unknown[]>(
	action: (...args: Args) => unknown,
	onError: (error: unknown) => void = toast.error
) {
	const [busy, setBusy] = useState(false)
	const running = useRef(false)

	async function run(...args: Args) {
		if (running.current) return
		running.current = true
		setBusy(true)
		try {
			await action(...args)
		} catch (error) {
			onError(error)
		} finally {
			running.current = false
			setBusy(false)
		}
	}

	return [(...args: Args) => void run(...args), busy] as const
}
