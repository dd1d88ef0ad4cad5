import { tokenize } from 'linkifyjs'

const SAFE_SCHEME = /^(https?:\/\/|mailto:)/i
/** These reorder the letters around them, so an address could read as another. */
const DIRECTION_CONTROL = /[\u202a-\u202e\u2066-\u2069]/
/** `https://bank.example@other.example` leads to the second name. */
const NAME_BEFORE_HOST = /^https?:\/\/[^/?#]*@/i

/** A text in parts. Those that are safe to open have an `href`. Nothing is fetched. */
export function splitLinks(text: string): { text: string; href?: string }[] {
	if (DIRECTION_CONTROL.test(text)) return [{ text }]
	return tokenize(text).map(token => {
		const href = token.isLink ? token.toHref('https') : ''
		const isSafe = SAFE_SCHEME.test(href) && !NAME_BEFORE_HOST.test(href)
		return { text: token.toString(), href: isSafe ? href : undefined }
	})
}
