export interface Login {
	name: string
	email: string
	password: string
	passphrase: string
}

/** The login of a sample or test account. `tag` keeps apart accounts of the same name. */
export const loginFor = (name: string, tag?: string): Login => ({
	name,
	email: `${[
		name
			.toLowerCase()
			.replace(/[^a-z0-9]+/g, '')
			.slice(0, 40),
		tag
	]
		.filter(Boolean)
		.join('.')}@example.org`,
	password: 'sample password',
	passphrase: 'sample passphrase'
})
