import { sql } from 'drizzle-orm'
import type { FastifyPluginAsync } from 'fastify'

import { Refusal } from '../refusal'
import type { Services } from '../services'

const lacking = (what: string) => (cause?: unknown) => {
	throw new Refusal('unavailable', `The ${what} is out of reach.`, { cause })
}

export const health: FastifyPluginAsync<{ services: Services }> = async (
	app,
	{ services: { db, blobs, events } }
) => {
	app.get('/health', async () => ({ status: 'alive' }))

	app.get('/ready', async () => {
		if (!events.isConnected()) lacking('database')()
		await db.execute(sql`select 1`).catch(lacking('database'))
		await blobs.check().catch(lacking('blob store'))
		return { status: 'ready' }
	})
}
