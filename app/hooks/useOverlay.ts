import { PresentContext } from '@/providers/OverlayProvider'

import { useProvided } from './useProvided'

export const useOverlay = () => useProvided(PresentContext)
