import { act, render, screen } from '@testing-library/react-native'
import { WebView } from 'react-native-webview'

import { ThumbnailRenderer } from '@/components/ui/file-viewer/ThumbnailRenderer'

import { sourceOf } from '@/libs/bytes'
import { pdfThumbnail } from '@/platform/viewer/pdf-thumbnail'

import { noise } from '../../support/documents'

jest.mock('expo-asset', () => ({
	useAssets: () => [[{ localUri: 'file:///app/viewer.html' }]]
}))

async function startThumbnail(bytes) {
	let thumbnail
	render(<ThumbnailRenderer />)
	await act(async () => void (thumbnail = pdfThumbnail(sourceOf(bytes), 200)))
	const { props, instance } = screen.UNSAFE_getByType(WebView)
	const say = data =>
		act(async () => props.onMessage({ nativeEvent: { data } }))
	const heard = () =>
		instance.postMessage.mock.calls.map(([text]) => JSON.parse(text))
	return { thumbnail, props, say, heard }
}

test('a file crosses the bridge in chunks, each only when the page asks', async () => {
	const bytes = noise(1_200_000)
	const { thumbnail, say, heard } = await startThumbnail(bytes)

	for (let asked = 0; asked < 4; asked++) {
		expect(heard()).toHaveLength(asked)
		await say('{"type":"next"}')
	}
	const chunks = heard()
		.slice(0, 3)
		.map(chunk => Buffer.from(chunk.bytes, 'base64'))
	expect(Buffer.concat(chunks).equals(bytes)).toBe(true)
	expect(heard()[3]).toEqual({ type: 'thumbnail', long_side: 200 })

	await say('not JSON')
	await say('{"type":"thumbnail","jpeg":"AQID","pages":-1}')
	await say('{"type":"thumbnail","jpeg":"AQID","pages":4}')
	expect(await thumbnail).toEqual({
		jpeg: new Uint8Array([1, 2, 3]),
		pages: 4
	})
	expect(screen.UNSAFE_queryByType(WebView)).toBeNull()
})

test('the web view goes nowhere else, and a killed one gives no thumbnail', async () => {
	const { thumbnail, props } = await startThumbnail(noise(10))
	const addresses = [
		'file:///app/viewer.html',
		'https://example.org/viewer.html',
		'file:///app/records/device',
		'tel:123'
	]
	expect(props.originWhitelist).toEqual(['*'])
	expect(
		addresses.filter(url => props.onShouldStartLoadWithRequest({ url }))
	).toEqual(addresses.slice(0, 1))

	await act(async () => props.onRenderProcessGone())
	expect(await thumbnail).toBeNull()
})
