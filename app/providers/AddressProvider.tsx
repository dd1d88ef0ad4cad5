import { type PropsWithChildren, createContext, useState } from 'react'

import { useGate } from '@/hooks/useGate'

import type { AddressInput } from '@/schemas/account.schema'

export const AddressContext = createContext<
	[AddressInput, (address: AddressInput) => void] | null
>(null)

/** Carries the server and e-mail typed at Sign in to the screens beyond it, and keeps them out of the address bar. */
export function AddressProvider({ children }: PropsWithChildren) {
	const { serverUrl, email } = useGate()
	const address = useState({ server: serverUrl, email: email ?? '' })
	return <AddressContext value={address}>{children}</AddressContext>
}
