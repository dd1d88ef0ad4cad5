import { befriend, signUp } from '../../support/client'
import { documentOf, noise, storeDocument } from '../../support/documents'
import { group, say, settle } from '../../support/threads'
import { queueShare } from '../random-documents'

/** The owner has a group with the viewer, and has shared a document through it. The stranger knows neither. */
export async function setScene(server) {
	const clients = await Promise.all(
		['Owner', 'Viewer', 'Stranger'].map(name => signUp(server, name))
	)
	const [owner, viewer, stranger] = clients
	await befriend(owner, viewer)
	const threadId = await group(owner, [viewer])
	await say(owner, threadId, 'Hello')
	const documentId = await storeDocument(owner, 'Lease', noise(100), {
		thumbnail: { jpeg: noise(100) }
	})
	const versionId = documentOf(owner, documentId).current.id
	await queueShare(owner, { id: documentId }, threadId)
	await settle(...clients)

	// They must not see what the tests change and put back.
	for (const { wire } of clients) wire.setOnline(false)
	return { server, owner, viewer, stranger, threadId, documentId, versionId }
}

/** The body and query that a real client sends for `action`. The server never sees them. */
export async function intercepted(client, route, action) {
	const path = new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`)
	let caught
	client.wire.intercept = (request, next) => {
		if (request.method !== route.method || !path.test(request.path))
			return next()
		caught = request
		return { status: 400, body: { code: 'invalid', message: 'Held back' } }
	}
	client.wire.setOnline(true)
	await action(client.session)
	await client.drained()
	for (const item of client.state.outbox.items)
		await client.session.outbox.discard(item.client_id)
	client.wire.setOnline(false)
	return route.body
		? { body: caught.body }
		: { query: Object.fromEntries(new URL(caught.url).searchParams) }
}
