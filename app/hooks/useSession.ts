import { SessionContext } from '@/providers/SessionProvider'

import { useProvided } from './useProvided'

export const useSession = () => useProvided(SessionContext)
