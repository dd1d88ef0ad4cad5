/** Enough to cover a large screen, at a slant. */
const MARKS = 400

/** Lays the reader's address over the file, and turns off copying, saving and printing. */
export function makeViewOnly(text: string) {
	const layer = document.createElement('div')
	layer.className = 'watermark'
	layer.ariaHidden = 'true'
	for (let count = 0; count < MARKS; count++)
		layer.appendChild(document.createElement('span')).textContent = text
	document.body.append(layer)
	document.body.classList.add('viewOnly')

	const refuse = (event: Event) => {
		event.preventDefault()
		event.stopImmediatePropagation()
	}
	for (const name of [
		'copy',
		'cut',
		'contextmenu',
		'dragstart',
		'selectstart'
	])
		window.addEventListener(name, refuse, { capture: true })
	window.addEventListener('keydown', event => {
		if ((event.ctrlKey || event.metaKey) && /^[aps]$/i.test(event.key))
			refuse(event)
	})
}
