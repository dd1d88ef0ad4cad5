const fold = (text: string) =>
	text
		.normalize('NFKD')
		.replace(/[\u0300-\u036f]/g, '')
		.toLowerCase()

/** Tests whether a text holds every word of the query, whatever the case and accents. */
export function matcherFor(query: string) {
	const words = fold(query).split(/\s+/).filter(Boolean)
	return (text: string) => words.every(word => fold(text).includes(word))
}
