import { expect, it, vi } from 'vitest'

import { IntegrityError } from '@/libs/e2ee/integrity'

import { openDeviceCache } from '../../../test/support/device-cache'

const entities = Object.fromEntries(
	Array.from({ length: 2000 }, (_, n) => [
		`id-${n}`,
		{ title: `Payslip ${n}` }
	])
)
const state = {
	papers: { cursor: 4, entities },
	drafts: { text: 'half a message' }
}
const withPapers = next => ({ ...state, papers: { cursor: 5, entities: next } })
const reopen = async disk => (await openDeviceCache(disk)).storage.getItem()

async function saved() {
	const device = await openDeviceCache()
	await device.storage.setItem('state', state)
	return device
}

it('brings the state back, and stores none of it readably', async () => {
	const { disk } = await saved()
	expect(await reopen(disk)).toEqual(state)
	expect(
		Buffer.concat([...disk.records.values()]).toString('latin1')
	).not.toMatch(/Payslip|half a message/)
})

it('rewrites one shard when one row changes or goes', async () => {
	const { disk, records, storage } = await saved()
	const write = vi.spyOn(records, 'write')
	const { 'id-7': _gone, ...rest } = entities
	for (const next of [
		withPapers({ ...entities, 'id-7': { title: 'Lease' } }),
		withPapers(rest)
	]) {
		await storage.setItem('state', next)
		expect([...write.mock.lastCall[0].keys()]).toEqual([
			'state/papers',
			expect.stringMatching(/^state\/papers\/\d+$/)
		])
		expect(await reopen(disk)).toEqual(next)
	}
})

it('reports a failed write, and makes up for it with the next', async () => {
	const { disk, records, storage, reported } = await saved()
	const next = withPapers({ ...entities, added: { title: 'Lease' } })
	const write = vi
		.spyOn(records, 'write')
		.mockRejectedValue(new Error('Full'))
	await storage.setItem('state', next)
	expect(reported).toHaveLength(1)
	await expect(storage.confirm()).rejects.toThrow('Free some storage')
	write.mockRestore()
	await storage.confirm()
	expect(await reopen(disk)).toEqual(next)
})

it('refuses to open over a record that was moved, and overwrites nothing', async () => {
	const { disk } = await saved()
	disk.records.set('state/drafts', disk.records.get('state/papers'))
	const before = new Map(disk.records)
	await expect(reopen(disk)).rejects.toThrow(IntegrityError)
	expect(
		[...disk.records].every(([name, bytes]) => before.get(name) === bytes)
	).toBe(true)
})
