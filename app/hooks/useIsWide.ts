import { use } from 'react'

import { WideContext } from '@/providers/ThemeProvider'

export const useIsWide = () => use(WideContext)
