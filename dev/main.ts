import { createHash, randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { ROOT } from '../scripts/expo-cli'
import { buildApp } from '../server/src/app'
import { createLog } from '../server/src/log'
import { readSettings } from '../server/src/settings'
import { exitWith, startUp } from '../server/src/start-up'
import {
	MIGRATIONS,
	ensureDatabase,
	findPostgres,
	withDatabase
} from './database'
import { startMailCatcher } from './mail-catcher'
import { MAIL_PATH, mailPage, showMail } from './mail-page'
import { metroProxy, startMetro } from './metro'

const STATE = join(ROOT, '.dev')

/** Made once for each checkout, so that sign-ins outlast a restart. */
function tokenSecret() {
	const path = join(STATE, 'token-secret')
	mkdirSync(STATE, { recursive: true })
	if (!existsSync(path))
		writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 })
	return readFileSync(path, 'utf8')
}

/** Each checkout has its own blob folder, so by default it has its own database too. */
async function prepareDatabase(secret: string) {
	const postgres = await findPostgres()
	const checkout = createHash('sha256')
		.update(secret)
		.digest('hex')
		.slice(0, 8)
	const url =
		process.env.DATABASE_URL ||
		withDatabase(postgres, `waxfold_dev_${checkout}`)
	await ensureDatabase(postgres, url)
	return url
}

async function main() {
	const url = `http://localhost:${process.env.PORT || 3000}`
	const secret = tokenSecret()
	const catcher = await startMailCatcher(mail =>
		console.log(`${showMail(mail)}\nAll caught mail: ${url}${MAIL_PATH}\n`)
	)
	const settings = readSettings({
		TOKEN_SECRET: secret,
		PUBLIC_URL: url,
		MAIL_FROM: 'Waxfold <waxfold@localhost>',
		BLOB_DIR: join(STATE, 'blobs'),
		LOG_LEVEL: 'warn',
		...process.env,
		DATABASE_URL: await prepareDatabase(secret),
		SMTP_URL: catcher.url
	})
	const app = buildApp(
		await startUp(settings, createLog(settings.LOG_LEVEL), MIGRATIONS)
	)
	app.register(mailPage, { mail: catcher.mail })
	app.register(metroProxy, { port: await startMetro() })
	await app
		.listen({ host: settings.HOST, port: settings.PORT })
		.catch((error: Error) => {
			throw new Error(`${error.message}\nSet PORT to use another port.`)
		})
	console.log(
		`\nWaxfold runs at ${url}\nMail is not sent. It shows here, sign-up codes included.\n`
	)
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
	process.on(signal, () => process.exit())

main().catch(exitWith)
