import { type PropsWithChildren, createContext, useEffect } from 'react'

import type { Services } from '@/services/services'

export const ServicesContext = createContext<Services | null>(null)

export function ServicesProvider({
	services,
	children
}: PropsWithChildren<{ services: Services }>) {
	useEffect(() => void services.start(), [services])

	return <ServicesContext value={services}>{children}</ServicesContext>
}
