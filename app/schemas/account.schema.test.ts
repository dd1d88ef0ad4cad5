import { codeSchema, emailSchema } from '@waxfold/protocol'
import { expect, it } from 'vitest'

import { newPassphraseSchema, serverUrlSchema } from './account.schema'

const problem = (schema, typed) =>
	schema.safeParse(typed).error?.issues[0].message

it.each([
	'vault.example.org',
	'https://vault.example.org/',
	'  HTTPS://Vault.Example.ORG \n',
	'vault. example. org',
	'vault.example.org:443',
	'https://vault.example.org/app/documents'
])('reads %j as the same server', typed => {
	expect(serverUrlSchema.parse(typed)).toBe('https://vault.example.org')
})

it('keeps a port, and allows plain HTTP on this device', () => {
	expect(serverUrlSchema.parse('intranet:8443')).toBe('https://intranet:8443')
	expect(serverUrlSchema.parse('LocalHost:3000/')).toBe(
		'http://localhost:3000'
	)
})

it.each([
	[' ', 'Enter your server’s address'],
	['http://vault.example.org', 'HTTPS is required'],
	['http://localhost.example.org', 'HTTPS is required'],
	['ftp://vault.example.org', 'Enter an address like vault.example.org'],
	['ann@example.org', 'Enter an address like vault.example.org'],
	['https://', 'Enter an address like vault.example.org']
])('refuses the server %j', (typed, message) => {
	expect(problem(serverUrlSchema, typed)).toBe(message)
})

it.each([
	' Ann@Example.ORG\u00a0',
	'Ann Lee <ann@example.org>',
	'mailto:ann@example.org',
	'\u202aann\uff20example.org\u202c'
])('reads %j as the same address', typed => {
	expect(emailSchema.parse(typed)).toBe('ann@example.org')
})

it.each(['012345', ' 012 345\n', '012-345', '０１２３４５'])(
	'reads %j as the same code',
	typed => {
		expect(codeSchema.parse(typed)).toBe('012345')
	}
)

it('counts a passphrase in characters', () => {
	expect(problem(newPassphraseSchema, '🔑'.repeat(9))).toBe(
		'Use at least 10 characters'
	)
	expect(problem(newPassphraseSchema, '🔑'.repeat(10))).toBeUndefined()
})
