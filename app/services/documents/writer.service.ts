import {
	type DocumentWrite,
	type HolderRow,
	type Share,
	routes
} from '@waxfold/protocol'
import pLimit from 'p-limit'

import { type OwnDocument, sealDocument } from '@/libs/e2ee/document'
import { type Holder, keepShares, withoutTarget } from '@/libs/e2ee/holders'
import { mapPaced } from '@/libs/pacer'
import { changeJob } from '@/store/documents/document-jobs'
import { listedHolders, pinFor } from '@/store/documents/document-view'
import {
	type DocumentEntry,
	documentsSlice
} from '@/store/documents/documents.slice'
import { selectThread } from '@/store/threads/threads.selectors'
import { UserError } from '@/utils/user-error'

import { hasCode } from '../api/error.api'
import { untilCurrent } from '../api/revision.api'
import type { Core } from '../session/core.service'
import type { ThreadServices } from '../threads/threads.module'
import type { Catalogue } from './catalogue.service'
import { stampOf } from './document-entry'
import { errorOf } from './document-errors'

export type Edit = (document: OwnDocument) => OwnDocument

const NEVER_OPENED = { opened_version: 0, opened_at: null, downloaded_at: null }

/** The one step by which an owner changes documents. */
export function createWriter(
	{ api, crypto, flush, identity, me, store }: Core,
	catalogue: Catalogue,
	{ threads }: ThreadServices
) {
	// This device's writes would otherwise only make each other stale.
	const inTurn = pLimit(1)
	const entryOf = (id: string) => store.getState().documents.entities[id]
	const hasApplied = (id: string, clientId: string) =>
		entryOf(id)?.list?.applied.includes(clientId) === true

	function isMember({ thread_id }: Share, { user_id }: Holder) {
		const thread = selectThread(store.getState(), thread_id)
		return (
			thread !== undefined &&
			!thread.ended &&
			thread.members.some(({ id }) => id === user_id)
		)
	}

	/** Drops whoever has expired or left. A thread that lacks a holder may just be out of date here. */
	async function presentHolders(entry: DocumentEntry) {
		const holders = listedHolders(entry, Date.now())
		const doubted = keepShares(
			holders,
			(share, holder) => !isMember(share, holder)
		).flatMap(holder => holder.shares.map(share => share.thread_id))
		for (const threadId of new Set(doubted)) await threads.reload(threadId)
		return keepShares(holders, isMember)
	}

	/** A queued revocation takes effect with the first write that leaves, whichever that is. */
	function withQueuedRevocations(document: OwnDocument): OwnDocument {
		const { id, revision } = document
		let { list } = document
		for (const { client_id, payload } of changeJob.select(
			store.getState()
		)) {
			const { change, document_ids } = payload
			if (
				change.type === 'revoke' &&
				document_ids.includes(id) &&
				!list.applied.includes(client_id)
			)
				list = {
					holders: withoutTarget(list.holders, change.target),
					revoked: [
						...list.revoked,
						{ client_id, revision, target: change.target }
					],
					applied: [...list.applied, client_id]
				}
		}
		return { ...document, list }
	}

	async function nextRevision(id: string): Promise<OwnDocument> {
		const entry = entryOf(id)
		if (entry?.state === 'gone')
			throw new UserError('This document has been deleted.')
		if (entry && entry.state !== 'ok') throw errorOf(entry.state)
		return withQueuedRevocations({
			id,
			revision: (entry?.revision ?? 0) + 1,
			manifest: entry?.manifest ?? {
				title: '',
				updated_at: '',
				versions: []
			},
			list: {
				revoked: [],
				applied: [],
				...entry?.list,
				holders: entry ? await presentHolders(entry) : []
			}
		})
	}

	async function prepare(id: string, clientId: string, edit: Edit) {
		const edited = edit(await nextRevision(id))
		const list = {
			...edited.list,
			applied: [...new Set([...edited.list.applied, clientId])]
		}
		const document = { ...edited, list }
		const pins = store.getState().pins.list
		const rows = new Map(entryOf(id)?.rows.map(row => [row.user_id, row]))
		const write = await sealDocument(crypto, identity, document, holder =>
			pinFor(pins, { ...rows.get(holder.user_id), ...holder })
		)
		const entry: DocumentEntry = {
			...document,
			state: 'ok',
			own: true,
			owner: {
				id: me.id,
				email: me.email,
				display_name: me.display_name
			},
			stamp: await stampOf(crypto, write),
			shares: [],
			rows: write.holders.map(({ user_id, key, shares }): HolderRow => ({
				user_id,
				signing_key: key?.wrapped_for ?? '',
				...NEVER_OPENED,
				...rows.get(user_id),
				thread_ids: shares.map(share => share.thread_id)
			})),
			updated_at: document.manifest.updated_at
		}
		return { write, entry }
	}

	/** One attempt: seals the next revisions, has `send` deliver them, and keeps them. */
	async function attempt<Reply>(
		clientId: string,
		ids: string[],
		edit: Edit,
		send: (writes: DocumentWrite[]) => Promise<Reply>
	) {
		const prepared = await mapPaced(ids, id => prepare(id, clientId, edit))
		const reply = await send(prepared.map(({ write }) => write))
		const unseen = prepared
			.map(({ entry }) => entry)
			.filter(
				({ id, revision }) => revision > (entryOf(id)?.revision ?? 0)
			)
		store.dispatch(documentsSlice.actions.received(unseen))
		return reply
	}

	/**
	 * Repeats `write` with the documents that lack this client_id, until it is
	 * not stale. Only the holder lists can prove that a 409 was about this write.
	 */
	async function exactlyOnce(
		clientId: string,
		ids: string[],
		write: (due: string[]) => Promise<unknown>
	) {
		const due = () => ids.filter(id => !hasApplied(id, clientId))
		await inTurn(async () => {
			await untilCurrent(
				async () => due().length > 0 && write(due()),
				() => catalogue.reload(due())
			).catch((error: unknown) => {
				if (!hasCode(error, 'duplicate')) throw error
			})
			if (due().length) await catalogue.catchUp()
		})
		if (due().some(id => entryOf(id)?.state !== 'gone'))
			throw new UserError(
				'The server says that it has this change, but it does not. Try again, or tell its administrator.'
			)
		await flush()
	}

	return {
		attempt,
		exactlyOnce,

		post: (
			clientId: string,
			ids: string[],
			edit: Edit,
			version?: DocumentWrite['version']
		) =>
			attempt(clientId, ids, edit, writes =>
				api.call(routes.writeDocuments, {
					body: {
						client_id: clientId,
						writes: writes.map(write => ({ ...write, version }))
					}
				})
			)
	}
}

export type Writer = ReturnType<typeof createWriter>
