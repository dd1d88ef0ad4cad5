import { cacheNames, clientsClaim } from 'workbox-core'
import { type PrecacheEntry, precache } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { NetworkOnly } from 'workbox-strategies'

/** Every file of this version, with the page last. The build fills it in. */
declare const FILES: PrecacheEntry[]

const PATIENCE_SECONDS = 3

// A new version's worker adds its files beside the old ones, and deletes those
// only once every tab has closed. So an open tab keeps its lazy chunks.
precache(FILES)
clientsClaim()

registerRoute(
	({ sameOrigin, url }) =>
		sameOrigin && /^\/(_expo\/|assets\/|favicon)/.test(url.pathname),
	async ({ request }) =>
		(await caches.match(request, {
			ignoreSearch: true,
			ignoreVary: true
		})) ?? fetch(request)
)

/** A page is stored after the rest of its version, so the newest one is complete. */
async function newestPage() {
	const cache = await caches.open(cacheNames.precache)
	const pages = await cache.matchAll('/index.html', {
		ignoreSearch: true,
		ignoreVary: true
	})
	return pages.at(-1)
}

// The server is asked first, so that a reload always brings an upgrade.
const pageFromServer = new NetworkOnly({
	networkTimeoutSeconds: PATIENCE_SECONDS,
	plugins: [
		{
			handlerDidError: newestPage,
			fetchDidSucceed: async ({ response }) =>
				(response.status >= 500 && (await newestPage())) || response
		}
	]
})
registerRoute(
	new NavigationRoute(pageFromServer, { allowlist: [/^\/($|\?|app\b)/] })
)
