const LONGEST = 16

/** Leaves room in a row for the message after it. */
export function shortName(name: string) {
	const letters = [...name]
	return letters.length > LONGEST
		? `${letters
				.slice(0, LONGEST - 4)
				.join('')
				.trim()}…`
		: name
}
