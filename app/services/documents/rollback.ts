import { continues, strongest } from '@/libs/e2ee/holders'
import { changeJob, uploadJob } from '@/store/documents/document-jobs'
import { listedHolders } from '@/store/documents/document-view'
import {
	type DocumentEntry,
	goneEntry
} from '@/store/documents/documents.slice'
import { plural } from '@/utils/format'

import type { Core } from '../session/core.service'
import type { FileCache } from './file-cache'

/** Another device has only deleted it, or written on from what this one saw. */
const hasMovedOn = ({ list }: DocumentEntry, found: DocumentEntry) =>
	found.list && list
		? continues(found.list, list)
		: found.own && found.state === 'gone'

function undoneAccess(
	{ store }: Core,
	seen: DocumentEntry,
	found: DocumentEntry,
	title: string
) {
	const now = Date.now()
	const nameOf = (id: string) =>
		store.getState().pins.list[id]?.display_name ?? 'Someone'
	const permissions = (entry: DocumentEntry) =>
		new Map(
			listedHolders(entry, now).map(holder => [
				holder.user_id,
				strongest(holder.shares, now)?.permission
			])
		)
	const before = permissions(seen)
	const after = permissions(found)
	return [...new Set([...before.keys(), ...after.keys()])].flatMap(id => {
		if (!before.has(id))
			return `${nameOf(id)} can open ${title} again. Revoke it again to end that.`
		if (!after.has(id))
			return `${title} is no longer shared with ${nameOf(id)}.`
		return before.get(id) === 'view' && after.get(id) === 'download'
			? `${nameOf(id)} can download ${title} again.`
			: []
	})
}

/** New content was meant for the holders of the time, and a revoked one may be back. */
async function holdQueued({ outbox, store }: Core, id: string) {
	const state = store.getState()
	const queued = [
		...uploadJob
			.select(state)
			.filter(({ payload }) => payload.document_id === id),
		...changeJob
			.select(state)
			.filter(
				({ payload: { change, document_ids } }) =>
					change.type === 'rename' && document_ids.includes(id)
			)
	]
	for (const { client_id } of queued)
		await outbox.fail(
			client_id,
			'The server has an older state of this document. Check who it is shared with, then retry.'
		)
}

/** Queues the versions that only this device still has. Each waits for the user's Retry. */
async function rescueVersions(
	{ outbox, store }: Core,
	cache: FileCache,
	{ id, manifest }: DocumentEntry,
	found: DocumentEntry
) {
	if (!manifest) return []
	const safe = [
		...(found.manifest?.versions ?? []),
		...uploadJob
			.select(store.getState())
			.map(({ payload }) => payload.version)
	].map(version => version.id)
	const missing = manifest.versions.filter(
		version => !safe.includes(version.id)
	)
	const { title } = manifest
	let rescued = 0
	for (const version of missing) {
		if (
			!(await cache.has({
				part: 'blob',
				documentId: id,
				versionId: version.id
			}))
		)
			continue
		await outbox.add(uploadJob, {
			payload: {
				document_id: id,
				title,
				version,
				staged: false,
				rescued: true
			},
			lanes: [`document:${id}`]
		})
		rescued++
	}
	const lost = missing.length - rescued
	return [
		rescued > 0 &&
			`Only this device still has ${plural(rescued, 'version')} of “${title}”. Choose Retry under Documents to upload again.`,
		lost > 0 &&
			`The server has lost ${plural(lost, 'version')} of “${title}” that this device has no copy of.`
	].filter(sentence => sentence !== false)
}

/** Sets what this device had seen beside what the server has now, and says what came undone. */
export async function recoverFromRollback(
	core: Core,
	cache: FileCache,
	seenEntries: Record<string, DocumentEntry>,
	foundEntries: Record<string, DocumentEntry>
) {
	const undone: string[] = []
	for (const seen of Object.values(seenEntries)) {
		const found = foundEntries[seen.id] ?? goneEntry(seen.id)
		const manifest = seen.manifest ?? found.manifest
		if (!manifest || hasMovedOn(seen, found)) continue
		const title = `“${manifest.title}”`
		if (seen.own) {
			await holdQueued(core, seen.id)
			if (seen.state === 'gone')
				undone.push(`${title}, which you deleted, is back.`)
			undone.push(
				...undoneAccess(core, seen, found, title),
				...(await rescueVersions(core, cache, seen, found))
			)
		} else if (seen.owner && !found.manifest)
			undone.push(
				`${title} from ${seen.owner.display_name} is no longer shared with you.`
			)
	}
	return undone
}
