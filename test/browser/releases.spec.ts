import { releaseNames, restoreDisk } from '../formats/release'
import { expect, test } from './support/fixtures'
import { button, tab, text } from './support/steps'

/** Runs in the page. The database's name, version and stores are those of the first release. */
async function fillIndexedDb({ deviceKey, records, blobs }) {
	const key = await crypto.subtle.importKey(
		'raw',
		deviceKey,
		'AES-GCM',
		false,
		['encrypt', 'decrypt']
	)
	const stores = {
		keys: [['device', key]],
		records,
		blobs: blobs.map(([name, bytes]) => [name, new Blob([bytes])])
	}
	const opening = indexedDB.open('waxfold', 1)
	opening.onupgradeneeded = () => {
		for (const [name, entries] of Object.entries(stores)) {
			const store = opening.result.createObjectStore(name)
			for (const [id, value] of entries) store.put(value, id)
		}
	}
	await new Promise(resolve => (opening.onsuccess = resolve))
	opening.result.close()
}

for (const release of releaseNames())
	test(`a browser opens what release ${release} left in it, with no server to ask`, async ({
		page,
		server
	}) => {
		const { deviceKey, records, blobs } = await restoreDisk(server, release)
		await page.goto('/info')
		await page.evaluate(fillIndexedDb, {
			deviceKey,
			records: [...records],
			blobs: [...blobs]
		})
		await page.context().route('**/auth/refresh', route => route.abort())
		await page.goto('/app')
		await expect(text(page, 'Signed lease')).toBeVisible()
		await expect(text(page, 'Receipt')).toBeVisible()
		await tab(page, /Messages/).click()
		await expect(text(page, 'Half a thought')).toBeVisible()
		await button(page, /^Family/).click()
		await expect(text(page, 'Bis dann, 再见')).toBeVisible()
	})
