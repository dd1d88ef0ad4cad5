import { codeSchema } from '@waxfold/protocol'
import { z } from 'zod'

import {
	keyResetSchema,
	newPassphraseSchema,
	passphraseSchema,
	passwordSchema
} from './account.schema'

const typedTwiceSchema = z
	.object({ passphrase: newPassphraseSchema, repeat: z.string() })
	.refine(
		({ passphrase, repeat }) =>
			passphrase.normalize('NFKC') === repeat.normalize('NFKC'),
		{
			path: ['repeat'],
			error: 'The two passphrases differ'
		}
	)

export const codeFormSchema = z.object({ code: codeSchema })
export const unlockFormSchema = z.object({ passphrase: passphraseSchema })
export const newKeysFormSchema = typedTwiceSchema.safeExtend({
	understood: z.boolean().refine(Boolean, 'Tick the box to go on')
})
export const keyResetFormSchema = newKeysFormSchema.safeExtend(
	keyResetSchema.shape
)
export const passphraseChangeFormSchema = typedTwiceSchema.safeExtend({
	password: passwordSchema
})
