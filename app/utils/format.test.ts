import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { formatDay, formatRecent, formatSize } from './format'

beforeEach(() => void vi.setSystemTime('2027-01-07T00:10'))
afterEach(() => void vi.useRealTimers())

test.each([
	[0, '0 bytes'],
	[1, '1 byte'],
	[1000, '1 KB'],
	[737_280, '720 KB'],
	[1_048_000, '1 MB'],
	[2_516_582, '2.4 MB'],
	[52_428_800, '50 MB'],
	[5 * 2 ** 30, '5 GB']
])('%i bytes read as %s', (bytes, words) => {
	expect(formatSize(bytes)).toBe(words)
})

test.each([
	['2027-01-07T00:05', 'Today', '00:05'],
	['2027-01-06T23:55', 'Yesterday', 'Wed'],
	['2027-01-01T09:00', '1 Jan', 'Fri'],
	['2026-12-31T09:00', '31 Dec 2026', '31 Dec 2026'],
	['2027-02-06T09:00', '6 Feb', '6 Feb']
])(
	'just after midnight, %s reads as %s, or as %s in a list',
	(moment, day, recent) => {
		expect([formatDay(moment), formatRecent(moment)]).toEqual([day, recent])
	}
)
