import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

/** Stands in the line to a service at `url`, so that a test can cut it. */
export async function startRelay(url) {
	const target = new URL(url)
	const host = decodeURIComponent(target.hostname)
	const port = Number(target.port || 5432)
	const lines = new Set()
	let isCut = false

	const relay = createServer({ noDelay: true }, near => {
		if (isCut) return near.resetAndDestroy()
		const far = connect(
			host.startsWith('/')
				? { path: `${host}/.s.PGSQL.${port}` }
				: { host, port, noDelay: true }
		)
		lines.add(near)
		pipeline(near, far, near, () => lines.delete(near))
	})
	await once(relay.listen(0, '127.0.0.1'), 'listening')
	target.host = `127.0.0.1:${relay.address().port}`

	function cut() {
		isCut = true
		lines.forEach(line => line.destroy())
	}

	return {
		url: target.href,
		cut,
		mend: () => void (isCut = false),
		stop() {
			cut()
			relay.close()
		}
	}
}
