import { IntegrityError } from '@/libs/e2ee/integrity'
import type { Problem } from '@/store/documents/documents.slice'
import { UserError } from '@/utils/user-error'

export const NO_LONGER_SHARED = 'No longer shared'

export function errorOf(problem: Problem) {
	switch (problem) {
		case 'damaged':
			return new IntegrityError('The document cannot be verified')
		case 'before_reset':
			return new UserError(
				'This document is from before your key reset, and your new keys cannot open it.'
			)
		case 'untrusted':
			return new UserError(
				'The sender’s fingerprint has changed. Accept it in your conversation to open this document.'
			)
	}
}
