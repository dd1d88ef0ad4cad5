import { beforeAll, onTestFinished } from 'vitest'

import { freePort } from '../../dev/free-port'
import { stopClients } from '../support/client'
import { launch, runAdmin } from '../support/production'
import { startRelay } from '../support/relay'
import { scratchFolder } from '../support/scratch-folder'
import { createSurroundings } from '../support/surroundings'
import { startNginx } from './nginx'
import { startSeaweedFs } from './seaweedfs'

let dir
export let store

beforeAll(async () => {
	let removeFolder
	dir = await scratchFolder(remove => (removeFolder = remove))
	store = await startSeaweedFs(dir)
	return () => store.stop().then(removeFolder)
})

/** An empty database and an empty bucket, which last until the test ends. */
export async function createSite(settings = {}) {
	const site = await createSurroundings({
		...settings,
		...(await store.createBucket()),
		SWEEP_SECONDS: 0.5,
		TRUST_PROXY: 'loopback'
	})
	onTestFinished(() => site.remove())
	return site
}

export async function startProxy(servers, options?) {
	const nginx = await startNginx(
		dir,
		servers.map(server => server.port),
		options
	)
	onTestFinished(() => nginx.stop())
	return nginx
}

async function startNode(env, logs) {
	const port = await freePort()
	const start = () => launch({ ...env, PORT: String(port) }, logs)
	let program = await start()
	onTestFinished(() => program.stop('SIGKILL'))
	return {
		port,
		url: `http://127.0.0.1:${port}`,
		stop: signal => program.stop(signal),
		start: async () => void (program = await start())
	}
}

/** Two production servers behind nginx. They reach the database and the store over lines that can be cut. */
export async function startCluster(site?) {
	site ??= await createSite()
	const lines = {
		database: await startRelay(site.env.DATABASE_URL),
		store: await startRelay(site.env.S3_ENDPOINT)
	}
	onTestFinished(() => Object.values(lines).forEach(line => line.stop()))
	const env = {
		...site.env,
		DATABASE_URL: lines.database.url,
		S3_ENDPOINT: lines.store.url
	}
	const logs = []
	const nodes = await Promise.all([
		startNode(env, logs),
		startNode(env, logs)
	])
	const servers = nodes.map(node => ({ ...site, ...node }))
	const proxy = await startProxy(servers)
	onTestFinished(() => stopClients())
	return {
		...site,
		url: proxy.url,
		proxy,
		servers,
		lines,
		logs,
		admin: (...args) => runAdmin(site.env, ...args)
	}
}
