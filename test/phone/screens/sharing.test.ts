import { act, screen } from '@testing-library/react-native'

import { befriend } from '../../support/client'
import {
	documentOf,
	shareWith,
	storeDocument,
	textOf
} from '../../support/documents'
import { directThread, say, settle, textsOf } from '../../support/threads'
import { fill, launch, people, press, sees } from '../support/phone'

async function contacts() {
	const [backend, ann, ben] = await people('Ann', 'Ben')
	await befriend(ann, ben)
	return [backend, ann, ben]
}

test('two selected documents are shared with a contact, who opens both', async () => {
	const [, ann, ben] = await contacts()
	const ids = [
		await storeDocument(ann, 'Lease'),
		await storeDocument(ann, 'Payslip')
	]
	await launch(ann)
	await press('Select')
	await press('Select all')
	await press(/^Share/)
	await press('Ben', 'checkbox')
	await press('Send')

	await act(() => ben.until(() => ids.every(id => documentOf(ben, id))))
	const texts = await act(() => Promise.all(ids.map(id => textOf(ben, id))))
	expect(texts).toEqual(['Lease', 'Payslip'])
})

test('a view-only document opens from its card, with no export and no screenshots', async () => {
	const [, ann, ben] = await contacts()
	await shareWith(ann, ben, [await storeDocument(ann, 'Lease', '%PDF-1.7')])
	await launch(ben)
	await press('Messages', 'tab')
	await press(/^Ann/)
	await press(/^Lease/)

	expect(await screen.findByRole('button', { name: 'Export' })).toBeDisabled()
	expect(ben.hands.captureBlocks).toBe(1)
	await press('Back')
	expect(ben.hands.captureBlocks).toBe(0)
})

test('a message written offline waits, is sent once, and gets its answer live', async () => {
	const [backend, ann, ben] = await contacts()
	const id = await directThread(ben, ann)
	await say(ben, id, 'Is it paid?')
	await launch(ann)
	await press('Messages', 'tab')
	await press(/^Ben/)
	await sees('Is it paid?')

	await act(async () => backend.setOnline(false))
	await fill({ Message: 'Paid' })
	await press('Send')
	await sees('Pending')

	backend.failNext('sendMessage', 401, 500, 409)
	await act(async () => backend.setOnline(true))
	await screen.findByLabelText('Sent')
	await act(async () => {
		await say(ben, id, 'Thank you')
		await settle(ben)
	})
	await sees('Thank you')
	expect(await textsOf(ben, id)).toEqual(['Is it paid?', 'Paid', 'Thank you'])
})
