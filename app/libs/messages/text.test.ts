import { describe, expect, it } from 'vitest'

import { splitLinks } from './links'
import { excerpt, matches, termsOf } from './search-text'

describe('search', () => {
	it.each([
		['Un café, s’il vous plaît', 'CAFE', 'café'],
		['Un cafe\u0301', 'café', 'café'],
		['s’il vous plaît', "s'il", 's’il'],
		['Die Straße', 'strasse', 'Straße'],
		['İstanbul’da', 'istanbul', 'İstanbul'],
		['Ο ΔΡΌΜΟΣ', 'δρομος', 'ΔΡΌΜΟΣ'],
		['Ещё раз', 'еще', 'Ещё'],
		['明日の会議は十時', '会議', '会議'],
		['新しいパスポート', 'ぱすぽーと', 'パスポート'],
		['パスポート', 'ﾊﾟｽ', 'パス'],
		['내일 회의가 있어요', '회의', '회의'],
		['قال مَرْحَبًا', 'مرحبا', 'مَرْحَبًا'],
		['यह किताब है', 'किताब', 'किताब'],
		['Total (a+b)* ❤️', '(a+b)*', '(a+b)*']
	])('finds in %s the query %s', (text, query, match) => {
		expect(matches(text, termsOf(query))).toBe(true)
		expect(excerpt(text, termsOf(query)[0]).match).toBe(match)
	})

	it.each([
		['the lease', 'lease renewal'],
		['काम', 'कीम'],
		['バス', 'パス']
	])('does not find in %s the query %s', (text, query) => {
		expect(matches(text, termsOf(query))).toBe(false)
	})
})

it.each([
	['See (https://example.org/a_(b)).', ['https://example.org/a_(b)']],
	[
		'example.org/x, or ada@example.org',
		['https://example.org/x', 'mailto:ada@example.org']
	],
	[
		'javascript:alert(1) file:///etc/passwd ftp://example.org <b>bold</b>\r\n',
		[]
	],
	['https://bank.example.org@example.com', []],
	['\u202ehttps://example.org/fdp.exe', []]
])('links in %j only %j, and keeps its text', (text, hrefs) => {
	const parts = splitLinks(text)
	expect(parts.flatMap(part => part.href ?? [])).toEqual(hrefs)
	expect(parts.map(part => part.text).join('')).toBe(text)
})
