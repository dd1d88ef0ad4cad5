import type { Notifier, NotifierPermission } from './device.interface'

// Browsers on Android have the class, but throw when a page constructs one.
const supported =
	'Notification' in window && !navigator.userAgent.includes('Android')

function permission(): NotifierPermission {
	if (!supported) return 'unsupported'
	return Notification.permission === 'default'
		? 'unasked'
		: Notification.permission
}

export const notifier: Notifier = {
	permission,
	async ask() {
		if (supported) await Notification.requestPermission()
		return permission()
	},
	show(text, onOpen) {
		if (permission() !== 'granted') return
		const notification = new Notification('Waxfold', {
			body: text,
			tag: 'waxfold'
		})
		notification.onclick = () => {
			window.focus()
			notification.close()
			onOpen()
		}
	}
}
