import { use } from 'react'

import { ColoursContext } from '@/providers/ThemeProvider'

/** For props that take a colour and no class name. */
export const useColours = () => use(ColoursContext)
