import { use } from 'react'

import { ShownContext } from '@/components/layout/Pane'

/** False while this screen or list is under another, or in the other tab. */
export const useIsShown = () => use(ShownContext)
