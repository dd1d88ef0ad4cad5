import { type PropsWithChildren, createContext } from 'react'
import { Provider } from 'react-redux'

import type { Session } from '@/services/session/session.service'

export const SessionContext = createContext<Session | null>(null)

export function SessionProvider({
	session,
	children
}: PropsWithChildren<{ session: Session }>) {
	return (
		<SessionContext value={session}>
			<Provider store={session.store}>{children}</Provider>
		</SessionContext>
	)
}
