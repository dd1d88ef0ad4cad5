/** What each caller gets: `ok`, or the code of the refusal. */
export const answers = (stranger, viewer, owner = 'ok') => ({
	nobody: 'unauthorized',
	stranger,
	viewer,
	owner
})

/** Each is served their own data. */
export const SIGNED_IN = answers('ok', 'ok')

export const ANYONE = { ...SIGNED_IN, nobody: 'ok' }
