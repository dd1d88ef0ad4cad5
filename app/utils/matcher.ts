import { matches, termsOf } from '@/libs/messages/search-text'

/** Tests whether a text holds every word of the query, whatever the case and accents. */
export function matcherFor(query: string) {
	const terms = termsOf(query)
	return (text: string) => terms.length === 0 || matches(text, terms)
}
