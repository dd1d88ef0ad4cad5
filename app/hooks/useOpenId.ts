import { use } from 'react'

import { DetailContext } from '@/navigation/navigation.context'
import type { ScreenName } from '@/navigation/navigation.interface'
import { idOf } from '@/navigation/stacks'

/** For a list: the `id` of what the detail pane shows, if that is the named screen. */
export function useOpenId(name: ScreenName) {
	const detail = use(DetailContext)
	return detail?.name === name ? idOf(detail.params) : undefined
}
