import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { freePort } from '../../dev/free-port'
import { startProgram } from '../support/program'

const DOCUMENTED = join(__dirname, '../../deploy/nginx.conf')
const TEMP_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']

/** nginx with the documented settings, taking the servers on `ports` in turn. */
export async function startNginx(
	dir,
	ports,
	{ port, edit = config => config } = {}
) {
	port ??= await freePort()
	const config = join(dir, `nginx-${port}.conf`)
	await writeFile(
		config,
		`daemon off; master_process off; pid ${config}.pid; events {}
		http {
			access_log off;
			${TEMP_PATHS.map(name => `${name}_temp_path ${dir};`).join(' ')}
			upstream waxfold { ${ports.map(port => `server 127.0.0.1:${port} max_fails=0;`).join(' ')} }
			server { listen 127.0.0.1:${port};\n${edit(await readFile(DOCUMENTED, 'utf8'))} }
		}`
	)
	const url = `http://127.0.0.1:${port}`
	const { stop } = await startProgram(
		process.env.NGINX_PATH ?? 'nginx',
		['-e', 'stderr', '-c', config],
		{ readyUrl: url }
	)
	return { url, port, stop }
}
