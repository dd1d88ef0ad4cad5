import helmet from '@fastify/helmet'
import files from '@fastify/static'
import type { FastifyPluginAsync } from 'fastify'
import { basename } from 'node:path'

export const APP_PATH = '/app'

const SELF = "'self'"
const NONE = "'none'"
const HASHED = /[.-][0-9a-f]{32}[.@]/

/** The page that holds the keys runs only our own script, and talks only to us. */
const PAGE_POLICY = {
	defaultSrc: NONE,
	scriptSrc: SELF,
	styleSrc: [SELF, "'unsafe-inline'"],
	imgSrc: [SELF, 'data:', 'blob:'],
	fontSrc: SELF,
	connectSrc: SELF,
	workerSrc: SELF,
	frameSrc: SELF,
	manifestSrc: SELF,
	baseUri: NONE,
	formAction: NONE,
	frameAncestors: NONE
}

/** The two files that decode other people's bytes with WebAssembly, which the page itself may not run. */
export function ownPolicyOf(path: string) {
	// The sandbox gives the viewer an origin of its own. It carries the rest of its policy.
	if (path.includes('viewer.generated'))
		return `sandbox allow-scripts; frame-ancestors ${SELF}`
	if (/heic[.-]/.test(basename(path)))
		return `default-src ${NONE}; script-src 'wasm-unsafe-eval'`
}

/** Serves the exported web client from `root`. */
export const webClient: FastifyPluginAsync<{ root: string }> = async (
	app,
	{ root }
) => {
	await app.register(helmet, {
		contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY },
		strictTransportSecurity: { includeSubDomains: false }
	})

	await app.register(files, {
		root,
		index: false,
		wildcard: false,
		preCompressed: true,
		globIgnore: ['**/*.{br,gz}'],
		setHeaders(reply, path) {
			const policy = ownPolicyOf(path)
			if (policy) reply.header('content-security-policy', policy)
			reply.header(
				'permissions-policy',
				'camera=(self), microphone=(), geolocation=()'
			)
			reply.header(
				'cache-control',
				HASHED.test(basename(path))
					? 'public, max-age=31536000, immutable'
					: 'no-cache'
			)
		}
	})

	app.get('/', (_request, reply) => reply.redirect(APP_PATH))
	for (const path of [APP_PATH, `${APP_PATH}/*`])
		app.get(path, (_request, reply) => reply.sendFile('index.html'))
}
