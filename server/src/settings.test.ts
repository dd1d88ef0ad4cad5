import { expect, test } from 'vitest'

import { readSettings } from './settings'

const REQUIRED = {
	DATABASE_URL: 'postgres://waxfold@db/waxfold',
	TOKEN_SECRET: 'x'.repeat(32),
	PUBLIC_URL: 'https://vault.example.org',
	SMTP_URL: 'smtps://mail.example.org',
	MAIL_FROM: 'Waxfold <vault@example.org>'
}

test('every missing setting is named at once', () => {
	for (const name of Object.keys(REQUIRED))
		expect(() => readSettings({ [name]: ' ' })).toThrow(
			`${name} is not set`
		)
})

test.each([
	['DATABASE_URL', 'mysql://db/waxfold'],
	['TOKEN_SECRET', 'hunter2'],
	['PUBLIC_URL', 'vault.example.net'],
	['PUBLIC_URL', 'https://example.org/vault'],
	['SMTP_URL', 'mail.example.org:25'],
	['PORT', 'eighty'],
	['SIGNUP', 'closed'],
	['QUOTA_MB', '5 GB'],
	['TRUST_PROXY', 'the proxy']
])('%s=%s is refused by name, without being quoted', (name, value) => {
	const read = () => readSettings({ ...REQUIRED, [name]: value })
	expect(read).toThrow(`${name}: `)
	expect(read).not.toThrow(value)
})

test('half of the S3 settings do not fall back to a folder', () => {
	expect(() =>
		readSettings({ ...REQUIRED, S3_ENDPOINT: 'https://s3.example.org' })
	).toThrow('S3_BUCKET is not set')
})

test('spaces, capitals, a last slash and empty options change nothing', () => {
	expect(
		readSettings({
			...REQUIRED,
			PUBLIC_URL: ' https://Vault.Example.org/\r',
			SIGNUP: 'Open',
			QUOTA_MB: ''
		})
	).toEqual(readSettings(REQUIRED))
})
