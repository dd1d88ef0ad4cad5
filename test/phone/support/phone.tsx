import { act, render, screen, userEvent } from '@testing-library/react-native'

import { createServices } from '@/services/services'

import { App } from '../../../App'
import { memoryBackend } from '../../backend/memory-backend'
import { signUp, startClient, stopClients } from '../../support/client'

// The real client changes the screens by itself, outside any `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false))
afterEach(() => act(stopClients))

export const sees = words => screen.findByText(words)

export async function press(name, role = 'button') {
	await userEvent.press(await screen.findByRole(role, { name }))
}

export async function fill(values) {
	for (const [label, text] of Object.entries(values))
		await userEvent.paste(await screen.findByLabelText(label), text)
}

/** Starts the app, with its screens, from the client's disk. */
export async function launch(client) {
	await act(() => client.services.stop())
	client.services = createServices(client.platform)
	render(<App services={client.services} />)
	return client
}

export const newPhone = backend => startClient(backend, backend.connect())

/** A backend, and a signed-in phone for each name. None has been launched. */
export async function people(...names) {
	const backend = memoryBackend()
	const phones = names.map(name => signUp(backend, name, backend.connect()))
	return [backend, ...(await Promise.all(phones))]
}
