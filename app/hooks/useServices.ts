import { ServicesContext } from '@/providers/ServicesProvider'

import { useProvided } from './useProvided'

export const useServices = () => useProvided(ServicesContext)
