import { useAssets } from 'expo-asset'
import { useEffect, useEffectEvent, useRef } from 'react'
import { fromByteArray } from 'react-native-quick-base64'
import { WebView } from 'react-native-webview'

import { useViewerLink } from './useViewerLink'
import page from './viewer.generated.html'
import type { ViewerCommand, ViewerFrameProps } from './viewer.interface'

const encode = (command: ViewerCommand) =>
	JSON.stringify(
		command.type === 'chunk' && typeof command.bytes !== 'string'
			? { ...command, bytes: fromByteArray(command.bytes) }
			: command
	)

function decode(text: string): unknown {
	try {
		return JSON.parse(text)
	} catch {
		return null
	}
}

export function ViewerFrame(props: ViewerFrameProps) {
	const webView = useRef<WebView>(null)
	const [assets, assetError] = useAssets(page)
	const receive = useViewerLink(props, command =>
		webView.current?.postMessage(encode(command))
	)
	const stopped = () => receive({ type: 'stopped' })

	const onAssetError = useEffectEvent(stopped)
	useEffect(() => {
		if (assetError) onAssetError()
	}, [assetError])

	const uri = assets?.[0]?.localUri
	if (!uri) return null
	const fileName = uri.slice(uri.lastIndexOf('/'))

	return (
		<WebView
			ref={webView}
			accessibilityLabel={props.title}
			source={{ uri }}
			allowFileAccess
			// An address outside this list would open in the system's browser, so the next line refuses instead.
			originWhitelist={['*']}
			onShouldStartLoadWithRequest={({ url }) =>
				url.startsWith('file:///') && url.endsWith(fileName)
			}
			onMessage={event => receive(decode(event.nativeEvent.data))}
			onError={stopped}
			onContentProcessDidTerminate={stopped}
			onRenderProcessGone={stopped}
			incognito
			domStorageEnabled={false}
			setSupportMultipleWindows={false}
			allowsLinkPreview={false}
			dataDetectorTypes={['none']}
			fraudulentWebsiteWarningEnabled={false}
			setBuiltInZoomControls={false}
			textZoom={100}
			bounces={false}
			style={{ backgroundColor: 'transparent' }}
		/>
	)
}
