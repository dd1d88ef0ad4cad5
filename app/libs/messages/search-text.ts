import type { Content } from './message.interface'

/** Accents, Hebrew and Arabic vowel points, the tatweel and invisible format marks. Other scripts spell with their marks. */
const OPTIONAL_MARKS =
	/[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\u0640|\ufe0f|\p{Cf}/gu
const LETTER_WITH_MARKS = /\P{M}[\p{M}\uff9e\uff9f]*|\p{M}+/gu
const KATAKANA = /[\u30a1-\u30f6]/g
const KATAKANA_TO_HIRAGANA = 0x60
const PLAIN_ASCII = /^[ -~]*$/
const LEAD_IN = 24

const foldAnyScript = (text: string) =>
	text
		.normalize('NFKD')
		.toUpperCase()
		.toLowerCase()
		.replace(OPTIONAL_MARKS, '')
		.replace(/ς/g, 'σ')
		.replace(/[‘’]/g, "'")
		.replace(KATAKANA, kana =>
			String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA)
		)
		.normalize('NFC')

/** Makes texts equal that people would type for one another. */
const fold = (text: string) =>
	PLAIN_ASCII.test(text) ? text.toLowerCase() : foldAnyScript(text)

export const termsOf = (query: string) =>
	fold(query).split(/\s+/).filter(Boolean)

export function searchableText(body: Content) {
	switch (body.type) {
		case 'text':
			return body.text
		case 'share':
			return [
				body.note,
				...body.documents.map(({ title }) => title)
			].join(' ')
		case 'request':
			return [body.note, ...body.lines].join(' ')
		default:
			return ''
	}
}

/** Terms match anywhere, since many scripts put no spaces between words. */
export function matches(text: string, terms: string[]) {
	const folded = fold(text)
	return terms.every(term => folded.includes(term))
}

/** One line from shortly before the first match of `term`, split around that match. */
export function excerpt(text: string, term: string) {
	const letters =
		text
			.normalize('NFC')
			.trim()
			.replace(/\s+/g, ' ')
			.match(LETTER_WITH_MARKS) ?? []
	const folded = letters.map(fold)
	const letterAt = folded.flatMap((part, index) =>
		Array<number>(part.length).fill(index)
	)
	const found = folded.join('').indexOf(term)
	const start = letterAt[found] ?? 0
	const end = found < 0 ? 0 : (letterAt[found + term.length - 1] ?? 0) + 1
	const from = Math.max(0, start - LEAD_IN)
	return {
		before: (from > 0 ? '…' : '') + letters.slice(from, start).join(''),
		match: letters.slice(start, end).join(''),
		after: letters.slice(end).join('')
	}
}
