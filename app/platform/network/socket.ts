import type { OpenSocket } from './network.interface'

export const openSocket: OpenSocket = (url, { onOpen, onText, onClose }) => {
	const socket = new WebSocket(url)
	socket.onopen = () => onOpen()
	socket.onmessage = event => onText(String(event.data))
	socket.onclose = event => onClose(event.code)
	return {
		send(text) {
			if (socket.readyState === WebSocket.OPEN) socket.send(text)
		},
		close: () => socket.close()
	}
}
