import { applyMigrations } from './db/migrate'
import type { Role } from './events/listener'
import { type Log, rootCause } from './log'
import { openServices } from './services'
import type { Settings } from './settings'

const unusable = (what: string, error: unknown) =>
	new Error(`Cannot use ${what}: ${rootCause(error).message}`)

/** Migrates the database and opens the services. A failure names the setting to look at. */
export async function startUp(
	settings: Settings,
	log: Log,
	migrationsFolder: string,
	role: Role = 'server'
) {
	await applyMigrations(settings.DATABASE_URL, migrationsFolder).catch(
		(error: unknown) => {
			throw unusable('the database at DATABASE_URL', error)
		}
	)
	const services = await openServices(settings, log, role)
	await services.blobs.check().catch(async (error: unknown) => {
		await services.close()
		throw unusable(
			settings.S3_BUCKET ? 'the bucket S3_BUCKET' : 'the folder BLOB_DIR',
			error
		)
	})
	return services
}

export function exitWith(error: Error): never {
	console.error(error.message)
	process.exit(1)
}
