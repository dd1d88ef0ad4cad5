import type { BrowserContext } from '@playwright/test'

/** The browser's own notes on a refusal, a lost connection or plain HTTP, which the app handles. */
const NETWORK_NOTE =
	/^(Failed to load resource|WebSocket connection to|An unknown error occurred when fetching the script|The Cross-Origin-Opener-Policy header has been ignored)/

/** Adds to `faults` each error in the console, breach of the content policy, and request to another origin. */
export function watch(
	context: BrowserContext,
	origins: string[],
	faults: string[]
) {
	function check(url: string) {
		const { protocol, origin } = new URL(url.replace(/^ws/, 'http'))
		if (protocol.startsWith('http') && !origins.includes(origin))
			faults.push(`Request to ${url}`)
	}

	context.on('request', request => check(request.url()))
	context.on('page', page =>
		page.on('websocket', socket => check(socket.url()))
	)
	context.on('weberror', error =>
		faults.push(`Uncaught ${error.error().stack}`)
	)
	context.on('console', message => {
		if (message.type() === 'error' && !NETWORK_NOTE.test(message.text()))
			faults.push(message.text())
	})
	return context.addInitScript(
		`addEventListener('securitypolicyviolation', event =>
			console.error('Policy breach: ' + event.violatedDirective + ' ' + event.blockedURI))`
	)
}
