import { File } from 'expo-file-system'
import {
	type SharePayload,
	clearSharedPayloads,
	getResolvedSharedPayloadsAsync,
	getSharedPayloads
} from 'expo-sharing'
import pLimit from 'p-limit'
import { Linking, Platform } from 'react-native'

import { createEmitter } from '@/utils/emitter'

import { presence } from '../device/presence'
import type { FileBatch, IncomingFiles } from './files.interface'
import { type OutsideFile, copyAllIn } from './plain-copies'

const NOT_A_FILE =
	'Waxfold stores files, not links or text. Save it as a file, then share that.'
const NOTHING_CAME =
	'The other app handed over no file. Use Import to choose it instead.'

const isShareSignal = (url: string | null) =>
	/:\/\/expo-sharing/.test(url ?? '')
const isFile = ({ value, shareType }: SharePayload) =>
	shareType !== 'url' && /^(file|content):/.test(value)

async function locate(payloads: SharePayload[]): Promise<OutsideFile[]> {
	if (Platform.OS === 'ios')
		return payloads.filter(isFile).map(({ value, mimeType }) => {
			const { uri, name, size } = new File(value)
			return { uri, name, size, mimeType }
		})
	// Resolving a shared link would request it.
	if (!payloads.every(isFile)) return []
	return (await getResolvedSharedPayloadsAsync()).map(payload => ({
		uri: payload.contentUri ?? '',
		name: payload.originalName ?? 'Shared file',
		size: payload.contentSize,
		mimeType: payload.contentMimeType
	}))
}

async function receive(payloads: SharePayload[]) {
	try {
		const batch = await copyAllIn(await locate(payloads))
		if (!payloads.every(isFile)) batch.problems.push(NOT_A_FILE)
		return batch
	} catch {
		return { files: [], problems: [NOTHING_CAME] }
	} finally {
		// A share that came meanwhile stays for the next turn.
		if (getSharedPayloads()[0]?.value === payloads[0]?.value)
			clearSharedPayloads()
	}
}

export function createIncomingFiles(): IncomingFiles {
	const arrivals = createEmitter()
	const inTurn = pLimit(1)
	let signalled = Linking.getInitialURL().then(isShareSignal)

	Linking.addEventListener('url', ({ url }) => {
		if (!isShareSignal(url)) return
		signalled = Promise.resolve(true)
		arrivals.emit()
	})
	presence.onChange(active => active && arrivals.emit())

	async function take(): Promise<FileBatch> {
		const expected = await signalled
		signalled = Promise.resolve(false)
		const payloads = getSharedPayloads()
		if (payloads.length) return receive(payloads)
		// Android drops a single plain-text file on its way here.
		const lost = expected && Platform.OS === 'android'
		return { files: [], problems: lost ? [NOTHING_CAME] : [] }
	}

	return {
		take: () => inTurn(take),
		onArrive: arrivals.subscribe,
		onHover: () => () => {}
	}
}
