/** A hidden tab's timers wait a second or more. Its messages do not. */
export const nextTask = () =>
	new Promise(resolve => {
		const { port1, port2 } = new MessageChannel()
		port1.onmessage = () => resolve(port1.close())
		port2.postMessage(null)
	})
