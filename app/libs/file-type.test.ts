import { expect, it } from 'vitest'

import { hasPreview, typeOf } from './file-type'

it.each([
	['%PDF-1.7', 'image/jpeg', 'application/pdf', true],
	['\xef\xbb\xbf\r\n%PDF-2.0', '', 'application/pdf', true],
	['\0\0\0\x18ftypheic', 'image/jpeg', 'image/heic', true],
	['\0\0\0\x1cftypmif1\0\0\0\0mif1avif', '', 'image/avif', true],
	['RIFF\n\n\n\nWEBP', '', 'image/webp', true],
	[
		'PK\x03\x04\0\0a.pdf%PDF-1.4',
		'application/zip',
		'application/zip',
		false
	],
	['<svg onload="">', 'image/svg+xml', 'image/svg+xml', false],
	['<html>', 'application/pdf', 'application/octet-stream', false],
	['', 'text/plain\r\nX: y', 'application/octet-stream', false]
])('takes %j, said to be %j, for %s', (head, claimed, type, previewed) => {
	expect(typeOf(Buffer.from(head, 'latin1'), claimed)).toBe(type)
	expect(hasPreview(type)).toBe(previewed)
})
