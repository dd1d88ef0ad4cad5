import { Refusal, follows, found, once } from './refusal'

export function documentRecords({ users }, threads, publish) {
	const documents = new Map()
	const blobs = new Map()
	const thumbnails = new Map()
	const writesByClientId = new Map()
	let head = 0

	const holds = (document, me) =>
		document.owner_id === me ||
		document.holders.some(holder => holder.user_id === me)

	function store(me, writes, type) {
		for (const write of writes) {
			const before = documents.get(write.id)
			follows(before?.revision ?? 0, write.revision)
			const everHeldBy = new Set([
				me,
				...(before?.everHeldBy ?? []),
				...write.holders.map(holder => holder.user_id)
			])
			documents.set(write.id, {
				...write,
				owner_id: me,
				everHeldBy,
				position: ++head,
				updated_at: new Date().toISOString()
			})
			if (write.version?.thumbnail)
				thumbnails.set(
					write.version.id,
					Buffer.from(write.version.thumbnail, 'base64')
				)
			publish([...everHeldBy], { type })
		}
	}

	function viewOf(document, me) {
		const isOwn = document.owner_id === me
		const holders = document.holders.filter(
			({ user_id }) => isOwn || user_id === me
		)
		return {
			...document,
			owner: isOwn ? null : users.get(document.owner_id),
			holder_list: isOwn ? document.holder_list : null,
			key: isOwn ? document.key : holders[0].key,
			rows: holders.map(({ user_id, shares }) => ({
				user_id,
				signing_key: users.get(user_id).signing_key,
				thread_ids: shares.map(share => share.thread_id),
				opened_version: 0,
				opened_at: null,
				downloaded_at: null
			}))
		}
	}

	return {
		listDocuments({ me, query: { after } }) {
			const changed = [...documents.values()]
				.filter(
					({ position, everHeldBy }) =>
						position > after && everHeldBy.has(me)
				)
				.sort((a, b) => b.position - a.position)
			return {
				documents: changed
					.filter(document => holds(document, me))
					.map(document => viewOf(document, me)),
				gone: changed
					.filter(document => !holds(document, me))
					.map(({ id }) => ({ id, proof: null })),
				head,
				next: null,
				after
			}
		},
		getDocument({ me, params }) {
			const document = found(documents.get(params.id))
			if (!holds(document, me))
				throw new Refusal('revoked', 'No longer shared')
			return viewOf(document, me)
		},
		writeDocuments({ me, body: { client_id, writes } }) {
			once(writesByClientId.get(client_id))
			store(me, writes, 'documents.changed')
			writesByClientId.set(client_id, { client_id })
		},
		shareDocuments({ me, params, body: { message, writes } }) {
			const stored = threads.handlers.sendMessage({
				me,
				params,
				body: message
			})
			store(me, writes, 'share.new')
			return stored
		},
		markDocument: () => {},

		uploadVersion: ({ query, body }) => blobs.set(query.version_id, body),
		downloadVersion: ({ params }) => found(blobs.get(params.id)),
		downloadThumbnail: ({ params }) => found(thumbnails.get(params.id))
	}
}
