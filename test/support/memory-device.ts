import { sourceOf } from '@/libs/bytes'
import { createEmitter } from '@/utils/emitter'

import { memoryImaging } from './memory-imaging'
import { collect, createDisk, memoryStorage } from './memory-storage'

export const fileOf = (name, bytes, type = '') => ({
	...sourceOf(bytes),
	name,
	type,
	release: async () => {}
})

const batchFrom = files => ({ files: files.splice(0), problems: [] })

/**
 * Every ability but the network, as stand-ins. `hands` is the person holding
 * the device: what they pick, what they were shown, and whether they look.
 */
export function memoryDevice(serverUrl, disk = createDisk()) {
	const presence = createEmitter()
	const arrivals = createEmitter()
	const incoming = []
	let active = true

	const hands = {
		toPick: [],
		exported: [],
		copied: [],
		notified: [],
		opened: [],
		settingsOpened: 0,
		captureBlocks: 0,
		switcherCovers: 0,
		biometrics: { enrolled: false, passes: true, prompts: 0 },
		setActive(next) {
			active = next
			presence.emit(next)
		},
		shareIn(...files) {
			incoming.push(...files)
			arrivals.emit()
		}
	}

	const counting = name => () => {
		hands[name]++
		return () => void hands[name]--
	}

	const platform = {
		...memoryStorage(disk),
		crypto: globalThis.crypto,
		homeServer: { url: serverUrl, secure: true },
		presence: { isActive: () => active, onChange: presence.subscribe },
		instance: { claim: async () => true },
		filePicker: {
			pick: async () => batchFrom(hands.toPick),
			sweep: async () => {}
		},
		incomingFiles: {
			take: async () => batchFrom(incoming),
			onArrive: arrivals.subscribe,
			onHover: createEmitter().subscribe
		},
		exporter: {
			save: async ({ name, type, chunks }) =>
				void hands.exported.push({
					name,
					type,
					bytes: await collect(chunks)
				})
		},
		biometrics: {
			isAvailable: async () => hands.biometrics.enrolled,
			guard: async secret => Boolean((disk.guarded = secret)),
			async release() {
				hands.biometrics.prompts++
				return hands.biometrics.passes ? disk.guarded : null
			},
			forget: async () => void (disk.guarded = null)
		},
		clipboard: { copy: async text => void hands.copied.push(text) },
		notifier: {
			permission: () => 'granted',
			ask: async () => 'granted',
			show: text => void hands.notified.push(text)
		},
		screenGuard: {
			blockCapture: counting('captureBlocks'),
			hideInSwitcher: counting('switcherCovers')
		},
		links: {
			open: async url => void hands.opened.push(url),
			openSettings: async () => void hands.settingsOpened++
		},
		imaging: memoryImaging()
	}

	return { platform, hands, disk }
}
