import type { ViewerCommand } from '@/platform/viewer/viewer.interface'
import type { ViewerReport } from '@/platform/viewer/viewer.schema'

declare const ReactNativeWebView: { postMessage(text: string): void }

const inBrowser = window.parent !== window

export function report(message: ViewerReport) {
	if (inBrowser) window.parent.postMessage(message, '*')
	else ReactNativeWebView.postMessage(JSON.stringify(message))
}

export function onCommand(obey: (command: ViewerCommand) => void) {
	// Android dispatches on the document without bubbling, so this captures.
	window.addEventListener(
		'message',
		({ data, source }) => {
			if (!inBrowser) obey(JSON.parse(data))
			else if (source === window.parent) obey(data)
		},
		{ capture: true }
	)
}
