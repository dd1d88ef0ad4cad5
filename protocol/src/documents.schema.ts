import { z } from 'zod'

export const documentEventSchemas = [
	z.object({ type: z.literal('share.new') })
] as const
