import { randomBytes } from 'node:crypto'
import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import {
	dropDatabase,
	ensureDatabase,
	findPostgres,
	runSql,
	withDatabase
} from '../../dev/database'
import { freePort } from '../../dev/free-port'
import { newestCode, startMailCatcher } from '../../dev/mail-catcher'

/** A database, a blob folder, a mail catcher and a port for one test server, and the settings that name them. */
export async function createSurroundings(overrides = {}) {
	const postgres = await findPostgres()
	const databaseUrl = withDatabase(
		postgres,
		`waxfold_test_${randomBytes(6).toString('hex')}`
	)
	await ensureDatabase(postgres, databaseUrl)
	const dir = await mkdtemp(join(tmpdir(), 'waxfold-blobs-'))
	const catcher = await startMailCatcher()
	const port = await freePort()
	const url = `http://127.0.0.1:${port}`

	const surroundings = {
		url,
		env: {
			DATABASE_URL: databaseUrl,
			DATABASE_CONNECTIONS: '4',
			TOKEN_SECRET: randomBytes(32).toString('hex'),
			PUBLIC_URL: url,
			SMTP_URL: catcher.url,
			MAIL_FROM: 'Waxfold <waxfold@example.org>',
			HOST: '127.0.0.1',
			PORT: String(port),
			BLOB_DIR: dir
		},
		/** Changes settings for the next start. */
		configure(changes = {}) {
			for (const [name, value] of Object.entries(changes))
				surroundings.env[name] = String(value)
		},

		/** Every `{ to, subject, text }` sent so far, oldest first. */
		mail: catcher.mail,
		codeFor: async email => newestCode(catcher.mail, email),

		/** Resolves to the rows. */
		sql: (text, values?) => runSql(databaseUrl, text, values),

		blobs: {
			dir,
			keys: () => readdir(dir),
			read: key => readFile(join(dir, key)),
			write: (key, bytes) => writeFile(join(dir, key), bytes)
		},

		async remove() {
			await catcher.stop()
			await dropDatabase(postgres, databaseUrl)
			await rm(dir, { recursive: true, force: true })
		}
	}
	surroundings.configure(overrides)
	return surroundings
}
