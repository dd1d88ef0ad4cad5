import { titleSchema } from '@waxfold/protocol'
import fc from 'fast-check'
import { expect, it } from 'vitest'

import { createNamer, exportName, titleFrom } from './file-name'

it.each([
	['Lease.pdf', 'Lease'],
	['Minutes 7.1.2027', 'Minutes 7.1.2027'],
	['backup.tar.gz', 'backup'],
	['.profile', '.profile'],
	[' \n.pdf', 'Untitled']
])('titles “%s” as “%s”', (name, title) => {
	expect(titleFrom(name)).toBe(title)
})

it.each([
	['Passport', 'IMG_0042.HEIC', 'Passport.HEIC'],
	['Lease.PDF', 'scan.pdf', 'Lease.pdf'],
	['Tax 2026/27: "final"?', 'a.pdf', 'Tax 2026_27_ _final__.pdf'],
	['invoice\u202efdp', 'a.exe', 'invoice_fdp.exe'],
	['nul', 'a.txt', '_nul.txt'],
	['..', 'a', 'Untitled'],
	['Notes...', 'a', 'Notes']
])('exports “%s” from “%s” as “%s”', (title, name, exported) => {
	expect(exportName(title, name)).toBe(exported)
})

it('makes a valid title and a portable name of any name', () => {
	fc.assert(
		fc.property(
			fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
			stem => {
				const name = `x${stem}.pdf`
				const title = titleFrom(name)
				expect(titleSchema.parse(title)).toBe(title)
				const exported = exportName(title, name)
				expect(exported).toMatch(/^[^\\/:*?"<>|\p{Cc}]+\.pdf$/u)
				expect(Buffer.byteLength(exported)).toBeLessThan(250)
			}
		),
		{ seed: 20270107 }
	)
})

it('numbers names that differ only in case or encoding', () => {
	expect(['é.pdf', 'E\u0301.pdf', 'é (2).pdf'].map(createNamer())).toEqual([
		'é.pdf',
		'E\u0301 (2).pdf',
		'é (2) (2).pdf'
	])
})
