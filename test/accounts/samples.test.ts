import { expect, it, onTestFinished } from 'vitest'

import { selectThreads } from '@/store/threads/threads.selectors'

import { SAMPLE_LOGINS, fillWithSamples } from '../../dev/samples/fill'
import { signIn, stopClients } from '../support/client'
import { startServer } from '../support/server'

it('fills a server with samples that open on a new device', async () => {
	const server = await startServer()
	onTestFinished(() => stopClients().then(server.stop))
	await fillWithSamples(server)

	const { state } = await signIn(server, SAMPLE_LOGINS[0])
	expect(
		Object.values(state.documents.entities)
			.map(entry => entry.manifest.title)
			.sort()
	).toEqual([
		'Blood test results',
		'Home insurance policy',
		'Lease',
		'Payslip, December',
		'Referral letter'
	])
	expect(
		selectThreads(state)
			.map(thread => thread.title)
			.sort()
	).toEqual(['Ben Marsh', 'Family', 'Nora Lindqvist'])
})
