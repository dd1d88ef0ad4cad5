import type { TextInputProps } from 'react-native'

const VERBATIM = {
	autoCapitalize: 'none',
	autoCorrect: false,
	spellCheck: false
} as const
const SECRET = { ...VERBATIM, secureTextEntry: true }

export const FIELD_KINDS = {
	text: {},
	name: { autoComplete: 'name', autoCapitalize: 'words' },
	email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
	address: { ...VERBATIM, inputMode: 'url' },
	code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
	password: { ...SECRET, autoComplete: 'current-password' },
	newPassword: { ...SECRET, autoComplete: 'new-password' },
	secret: SECRET
} satisfies Record<string, TextInputProps>
