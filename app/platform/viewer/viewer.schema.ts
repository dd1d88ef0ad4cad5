import { z } from 'zod'

const count = z.int().positive()

/** The page handles files from strangers, so what it says is checked like any input. */
export const viewerReportSchema = z.discriminatedUnion('type', [
	z.object({ type: z.literal('next') }),
	z.object({ type: z.literal('password'), wrong: z.boolean() }),
	z.object({
		type: z.literal('shown'),
		page: count,
		pages: count,
		/** 1 fits the frame. */
		zoom: z.number().positive()
	}),
	z.object({
		type: z.literal('thumbnail'),
		jpeg: z.base64().max(1_000_000),
		pages: count
	}),
	z.object({ type: z.literal('broken') }),
	/** The page itself did not load, or its process ended. */
	z.object({ type: z.literal('stopped') })
])

export type ViewerReport = z.infer<typeof viewerReportSchema>
