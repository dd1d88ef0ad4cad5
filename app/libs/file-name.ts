import { LIMITS } from '@waxfold/protocol'

import { toUtf8 } from './bytes'

/** File systems allow 255 bytes. The rest is room for a number such as " (100)". */
const MAX_NAME_BYTES = 248
const EXTENSION = /(\.tar)?\.(?!\d+$)[a-z0-9]{1,10}$/i
/** Separators, what Windows forbids, controls, and the marks that disguise an extension. */
const UNSAFE = /[\\/:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu
const DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$)/i

function split(name: string) {
	const at = name.search(EXTENSION)
	return at > 0
		? { stem: name.slice(0, at), extension: name.slice(at) }
		: { stem: name, extension: '' }
}

/** The title that an imported file starts with. */
export const titleFrom = (fileName: string) =>
	[
		...split(fileName)
			.stem.replace(/\p{Cc}+/gu, ' ')
			.trim()
	]
		.slice(0, LIMITS.titleLength)
		.join('')
		.trim() || 'Untitled'

function safeName(stem: string, extension: string) {
	const letters = [...stem.replace(UNSAFE, '_').trimStart()].slice(
		0,
		MAX_NAME_BYTES
	)
	while (toUtf8(letters.join('') + extension).length > MAX_NAME_BYTES)
		letters.pop()
	const name = (letters.join('') + extension).replace(/[. ]+$/, '')
	return DEVICE_NAME.test(name) ? `_${name}` : name || 'Untitled'
}

/** The name it came with or, under another title, that title. Either works on any system. */
export function exportName(title: string, fileName: string) {
	const { stem, extension } = split(fileName)
	if (title === titleFrom(fileName)) return safeName(stem, extension)
	const typed = split(title)
	const repeats = typed.extension.toLowerCase() === extension.toLowerCase()
	return safeName(repeats ? typed.stem : title, extension)
}

/** Numbers the names that a system which ignores case and accents' encoding would take for one. */
export function createNamer() {
	const taken = new Set<string>()
	const keyOf = (name: string) => name.normalize('NFC').toLowerCase()
	return (wanted: string) => {
		const { stem, extension } = split(wanted)
		let name = wanted
		for (let number = 2; taken.has(keyOf(name)); number++)
			name = `${stem} (${number})${extension}`
		taken.add(keyOf(name))
		return name
	}
}
