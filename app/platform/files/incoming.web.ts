import { createEmitter } from '@/utils/emitter'

import { pickedFile } from './blob.web'
import type { FileBatch, IncomingFiles } from './files.interface'

const hasFiles = (data: DataTransfer | null): data is DataTransfer =>
	data?.types.includes('Files') ?? false

/** Word processors put a picture of the copied text beside the text. */
const pastesText = ({ target, clipboardData }: ClipboardEvent) =>
	target instanceof Element &&
	target.matches('input, textarea') &&
	Boolean(clipboardData?.getData('text/plain'))

export function createIncomingFiles(): IncomingFiles {
	const arrivals = createEmitter()
	const hovers = createEmitter<boolean>()
	const waiting: FileBatch = { files: [], problems: [] }
	let draggedOver: EventTarget | null = null

	function hover(target: EventTarget | null) {
		draggedOver = target
		// A drop on the viewer would go to its page, and the browser would open the file.
		for (const frame of document.querySelectorAll('iframe'))
			frame.style.pointerEvents = target ? 'none' : ''
		hovers.emit(target !== null)
	}

	function receive(event: Event, data: DataTransfer | null) {
		if (!hasFiles(data)) return
		event.preventDefault()
		for (const item of data.items) {
			const file = item.getAsFile()
			if (!file) continue
			if (item.webkitGetAsEntry()?.isDirectory)
				waiting.problems.push(
					`“${file.name}” is a folder. Open it and add the files inside.`
				)
			else waiting.files.push(pickedFile(file))
		}
		arrivals.emit()
	}

	window.addEventListener('dragenter', event => {
		if (hasFiles(event.dataTransfer)) hover(event.target)
	})
	window.addEventListener('dragover', event => {
		if (hasFiles(event.dataTransfer)) event.preventDefault()
	})
	// Moving to another element enters that one before it leaves this one.
	window.addEventListener('dragleave', event => {
		if (event.target === draggedOver) hover(null)
	})
	window.addEventListener('drop', event => {
		receive(event, event.dataTransfer)
		hover(null)
	})
	window.addEventListener('paste', event => {
		if (!pastesText(event)) receive(event, event.clipboardData)
	})

	return {
		take: async () => ({
			files: waiting.files.splice(0),
			problems: waiting.problems.splice(0)
		}),
		onArrive: arrivals.subscribe,
		onHover: hovers.subscribe
	}
}
