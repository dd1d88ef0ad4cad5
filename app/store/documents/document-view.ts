import type { HolderRow, Share, User } from '@waxfold/protocol'

import type { Version } from '@/libs/e2ee/document'
import {
	type Holder,
	hits,
	isLive,
	keepShares,
	strongest,
	withTerms
} from '@/libs/e2ee/holders'
import type { PinList } from '@/libs/e2ee/pins'
import { trustOf } from '@/libs/e2ee/trust'

import type { OutboxItem } from '../outbox/outbox.slice'
import type { Change, Removal, Upload } from './document-jobs'
import type { DocumentEntry, Problem } from './documents.slice'

export interface HolderView extends HolderRow {
	/** Missing, and `shares` empty, where the holder list cannot be read. */
	fingerprint?: string
	shares: Share[]
	/** A revocation is queued. */
	revoking: boolean
}

/** A document as screens show it: what is stored, with what is queued on top. */
export interface DocumentView {
	id: string
	title: string
	own: boolean
	/** Null for an own document. */
	owner: User | null
	problem: Problem | null
	/** Whether the server has it. */
	stored: boolean
	/** Oldest first. */
	versions: Version[]
	current: Version | undefined
	updated_at: string
	holders: HolderView[]
	/** Of someone else's document: each live share, and the strongest. */
	shares: Share[]
	access: Share | undefined
	canDownload: boolean
	isNew: boolean
	uploads: OutboxItem<Upload>[]
	/** Other changes that the server refused. */
	failures: OutboxItem[]
}

export interface Queued {
	uploads: OutboxItem<Upload>[]
	changes: OutboxItem<{ change: Change }>[]
	removals: OutboxItem<Removal>[]
	marks: OutboxItem<{ version: number }>[]
}

const TITLE_WITHOUT_MANIFEST: Record<Problem, string> = {
	damaged: 'Damaged document',
	before_reset: 'From before your key reset',
	untrusted: 'Document with a new fingerprint'
}

const pendingOf = <Payload>(items: OutboxItem<Payload>[]) =>
	items.filter(item => item.state === 'pending').map(item => item.payload)

/** The server's rows can take a share away, and never add one. */
export function listedHolders({ list, rows }: DocumentEntry, now: number) {
	const threadsOf = new Map(rows.map(row => [row.user_id, row.thread_ids]))
	return keepShares(
		list?.holders ?? [],
		(share, { user_id }) =>
			isLive(share, now) &&
			threadsOf.get(user_id)?.includes(share.thread_id) === true
	)
}

/** The keys to wrap for. None if the holder's fingerprint has changed since it was shared with them. */
export function pinFor(
	pins: PinList,
	holder: { user_id: string; fingerprint?: string; signing_key?: string }
) {
	const pin = pins[holder.user_id]
	const unchanged =
		pin &&
		pin.fingerprint === holder.fingerprint &&
		pin.signing_key === (holder.signing_key ?? pin.signing_key) &&
		trustOf(pins, pin) === 'accepted'
	return unchanged ? pin : undefined
}

function holdersOf(
	entry: DocumentEntry,
	changes: Change[],
	removals: Removal[],
	now: number
) {
	const listed = new Map<string, Holder>(
		changes
			.reduce(
				(holders, change) =>
					change.type === 'terms'
						? withTerms(holders, change.user_id, change.terms)
						: holders,
				listedHolders(entry, now)
			)
			.map(holder => [holder.user_id, holder])
	)
	const isRevoking = ({ user_id, thread_ids }: HolderRow) =>
		removals.some(removal => removal.user_id === user_id) ||
		thread_ids.every(threadId =>
			changes.some(
				change =>
					change.type === 'revoke' &&
					hits(change.target, user_id, threadId)
			)
		)
	return entry.rows
		.filter(row => !entry.list || listed.has(row.user_id))
		.map(row => ({
			...row,
			shares: [],
			...listed.get(row.user_id),
			revoking: isRevoking(row)
		}))
}

/** An old document that has just been shared is news to its holder. */
const dateOf = ({ manifest, own, updated_at }: DocumentEntry) =>
	manifest && (own || manifest.updated_at > updated_at)
		? manifest.updated_at
		: updated_at

/** Undefined for a document that has gone, has expired or is being removed. */
export function viewOf(
	entry: DocumentEntry,
	queued: Queued,
	{ now }: { now: number }
): DocumentView | undefined {
	const { id, state, manifest } = entry
	const committed = manifest?.versions ?? []
	const uploads = queued.uploads.filter(({ payload }) =>
		committed.every(version => version.id !== payload.version.id)
	)
	const own = entry.own || uploads.length > 0
	const changes = pendingOf(queued.changes).map(({ change }) => change)
	const removals = pendingOf(queued.removals)
	const [row] = entry.rows
	const shares = entry.shares.filter(
		share => isLive(share, now) && row?.thread_ids.includes(share.thread_id)
	)
	const access = strongest(shares, now)

	if (state === 'gone' && !uploads.length) return undefined
	if (state === 'ok' && !own && !access) return undefined
	if (removals.some(removal => !own || !removal.user_id)) return undefined

	const problem = state === 'ok' || state === 'gone' ? null : state
	const versions = [
		...committed,
		...uploads.map(({ payload }, index) => ({
			...payload.version,
			number: committed.length + index + 1
		}))
	]
	const opened = Math.max(
		row?.opened_version ?? 0,
		...queued.marks.map(({ payload }) => payload.version)
	)
	return {
		id,
		title:
			changes.filter(change => change.type === 'rename').at(-1)?.title ??
			manifest?.title ??
			uploads[0]?.payload.title ??
			TITLE_WITHOUT_MANIFEST[problem ?? 'damaged'],
		own,
		owner: own ? null : entry.owner,
		problem,
		stored: state !== 'gone',
		versions,
		current: versions.at(-1),
		updated_at: uploads.at(-1)?.created_at ?? dateOf(entry),
		holders: own ? holdersOf(entry, changes, removals, now) : [],
		shares,
		access,
		canDownload: !problem && (own || access?.permission === 'download'),
		isNew: !own && opened < versions.length,
		uploads,
		failures: [...queued.changes, ...queued.removals].filter(
			item => item.state === 'failed'
		)
	}
}
