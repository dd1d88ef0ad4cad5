import { createFolderStore } from './blobs/folder-store'
import { createS3Store } from './blobs/s3-store'
import { createStorage } from './blobs/storage'
import { openDatabase } from './db/database'
import { openEvents } from './events/events'
import type { Role } from './events/listener'
import { createLimits } from './limits/limits'
import type { Log } from './log'
import { createMailer } from './mail/mailer'
import { createSignIns } from './modules/sign-ins/sign-ins.service'
import type { Settings } from './settings'

/** What the routes, the sweeps and the admin commands build on. */
export async function openServices(settings: Settings, log: Log, role: Role) {
	const events = await openEvents(settings.DATABASE_URL, role, log)
	const db = openDatabase(settings, log)
	const blobs = settings.S3_BUCKET
		? createS3Store(settings)
		: createFolderStore(settings.BLOB_DIR)

	return {
		settings,
		log,
		db,
		events,
		blobs,
		storage: createStorage(settings, db, blobs, log),
		mailer: createMailer(settings),
		limits: createLimits(settings, db),
		signIns: createSignIns(settings, db, events),

		async close() {
			await events.close()
			await db.$client.end()
		}
	}
}

export type Services = Awaited<ReturnType<typeof openServices>>
