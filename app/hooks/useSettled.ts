import { useEffect, useEffectEvent, useState } from 'react'

const PAUSE_MS = 300

/** What `check` makes of a text once typing pauses. Undefined until it has answered for this text. */
export function useSettled<Result>(
	text: string,
	check: (text: string) => Promise<Result>
) {
	const [latest, setLatest] = useState<{
		text: string
		outcome: PromiseSettledResult<Result>
	}>()
	const run = useEffectEvent(check)

	useEffect(() => {
		let isCurrent = true
		const timer = setTimeout(async () => {
			const [outcome] = await Promise.allSettled([run(text)])
			if (isCurrent) setLatest({ text, outcome })
		}, PAUSE_MS)
		return () => {
			isCurrent = false
			clearTimeout(timer)
		}
	}, [text])

	return latest?.text === text ? latest.outcome : undefined
}
