import type { ScreenGuard } from './device.interface'

/** A page cannot stop screenshots or hide from a tab switcher. It can refuse to be printed. */
export const screenGuard: ScreenGuard = {
	blockCapture() {
		const style = document.createElement('style')
		style.media = 'print'
		style.textContent = 'body { display: none !important }'
		document.head.append(style)
		return () => style.remove()
	},
	hideInSwitcher: () => () => {}
}
