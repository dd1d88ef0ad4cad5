import { UserError } from '@/utils/user-error'

export const storageFull = (cause?: unknown) =>
	new UserError(
		'This device could not store the file. Free some storage and try again.',
		{ cause }
	)

export const fileGone = () =>
	new UserError('This file is no longer on this device. Import it again.')
