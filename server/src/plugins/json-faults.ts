const HARMLESS_ESCAPE = /\\\\|\\ud[89ab]..\\ud[c-f]../gi
const NUL_OR_SURROGATE = /\\u(0000|d[89a-f])/i
const FREE_VALUES = 100_000
const CHARACTERS_PER_VALUE = 50

/** JSON can only carry what PostgreSQL cannot store as an escape. */
const isUnstorable = (json: string) =>
	json.includes('\\u') &&
	NUL_OR_SURROGATE.test(json.replace(HARMLESS_ESCAPE, ' '))

/** A real large body is mostly ciphertext. One of tiny values takes many times its size once parsed. */
function isTooDense(json: string) {
	if (json.length < FREE_VALUES) return false
	const valueStart = /[[{,]/g
	let allowed = FREE_VALUES + json.length / CHARACTERS_PER_VALUE
	while (valueStart.test(json)) if (--allowed < 0) return true
	return false
}

/** Why this text should not be parsed, if there is a reason. */
export function faultOfJson(json: string) {
	if (isTooDense(json)) return 'The body holds too many values.'
	if (isUnstorable(json))
		return 'Text cannot hold a NUL character or half of a surrogate pair.'
}
