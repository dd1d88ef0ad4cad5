import { z } from 'zod'

import { idSchema } from './fields.schema'

export const threadEventSchemas = [
	z.object({ type: z.literal('member.changed'), thread_id: idSchema })
] as const

export const threadFrameSchemas = [
	z.object({ type: z.literal('typing'), thread_id: idSchema })
] as const
