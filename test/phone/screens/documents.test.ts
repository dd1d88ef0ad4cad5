import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { PDFDocument } from 'pdf-lib'

import { toUtf8 } from '@/libs/bytes'
import { selectOwnDocuments } from '@/store/documents/documents.selectors'

import { signIn } from '../../support/client'
import { fileOf } from '../../support/memory-device'
import { photoOf } from '../../support/memory-imaging'
import { fill, launch, people, press, sees } from '../support/phone'

const NOTES = toUtf8('Call the letting agency.')

/** The account's one document, as a second device downloads it. */
async function uploaded(backend, phone) {
	await phone.drained()
	const other = await signIn(backend, phone.login, backend.connect())
	const [{ id }, ...more] = selectOwnDocuments(other.state)
	expect(more).toEqual([])
	return other.session.files.read(id)
}

test('a picked file is stored and exports as it came, and one that is too large is named', async () => {
	const [backend, ann] = await people('Ann')
	await launch(ann)
	ann.hands.toPick.push(
		{ ...fileOf('Film.mov', NOTES), size: 60_000_000 },
		fileOf('Notes.txt', NOTES, 'text/plain')
	)
	await press('Import')
	await sees(/“Film.mov”.*50 MB/)
	await press('OK')
	expect(await act(() => uploaded(backend, ann))).toEqual(NOTES)

	await press(/^Notes/)
	await press('Export')
	await press('Export unencrypted')
	await waitFor(() =>
		expect(ann.hands.exported).toEqual([
			{ name: 'Notes.txt', type: 'text/plain', bytes: NOTES }
		])
	)
})

test('a refused upload keeps its file for Retry', async () => {
	const [backend, ann] = await people('Ann')
	await launch(ann)
	backend.failNext('uploadVersion', 413)
	ann.hands.shareIn(fileOf('Notes.txt', NOTES))
	await press('Retry')
	await sees(/^1 version/)
	expect(await act(() => uploaded(backend, ann))).toEqual(NOTES)
})

test('a file shared in while the app is locked is imported after unlocking', async () => {
	const [backend, ann] = await people('Ann')
	await ann.account.setLock(true)
	await launch(ann)
	await sees('Waxfold is locked')
	ann.hands.shareIn(fileOf('Notes.txt', NOTES))

	await fill({ Passphrase: ann.login.passphrase })
	await press('Unlock')
	await sees(/^1 version/)
	expect(await act(() => uploaded(backend, ann))).toEqual(NOTES)
})

test('three photos from the camera become a PDF, in the order that they were given', async () => {
	const [backend, ann] = await people('Ann')
	await launch(ann)
	ann.platform.imaging.hands.toShoot.push(
		...['one', 'two', 'three'].map(photoOf)
	)
	await press('New PDF')
	await press('Camera')
	await sees('Page 3')
	await userEvent.press(screen.getAllByRole('button', { name: 'Move up' })[1])
	await fill({ Title: 'Lease' })
	await press('Save')
	await sees(/^Version 1 · 3 pages/)

	const pdf = await PDFDocument.load(await act(() => uploaded(backend, ann)))
	const photos = pdf.getPages().map(({ node }) => {
		const [image] = node.normalizedEntries().XObject.values()
		return /<(\w+)>/.exec(
			Buffer.from(pdf.context.lookup(image).contents)
		)[1]
	})
	expect(photos).toEqual(['two', 'one', 'three'])
})

test('a denied camera is explained, with a way to the system’s settings', async () => {
	const [, ann] = await people('Ann')
	await launch(ann)
	ann.platform.imaging.hands.cameraAllowed = false
	await press('New PDF')
	await press('Camera')
	await sees('Camera access is off')
	await press('Open settings')
	await waitFor(() => expect(ann.hands.settingsOpened).toBe(1))
})
