import type { InitialState } from '@react-navigation/native'
import { getLinkingURL } from 'expo-linking'
import { useEffect, useState } from 'react'
import { Linking } from 'react-native'

import { useServices } from '@/hooks/useServices'

import { appPathIn, placeAt } from './linking'

function createPlace() {
	let current: InitialState = placeAt(appPathIn(getLinkingURL()))
	return {
		get: () => current,
		set: (next: InitialState = current) => void (current = next)
	}
}

/** Where the user is, or is going. It outlasts the lock and a sign-in, but not signing out. */
export function usePlace() {
	const { gate } = useServices()
	const [place] = useState(createPlace)

	useEffect(() => {
		const links = Linking.addEventListener('url', ({ url }) => {
			const path = appPathIn(url)
			if (path) place.set(placeAt(path))
		})
		return () => links.remove()
	}, [place])

	useEffect(() => {
		let owner = gate.getState().email
		return gate.subscribe(() => {
			const { email } = gate.getState()
			if (owner && email !== owner) place.set(placeAt())
			owner = email
		})
	}, [gate, place])

	return place
}
