import { coalesce } from '@/utils/coalesce'

import type { Cache } from './cache.service'

const PREFIX = 'state/'
const SHARDS = 32

type Table = Record<string, unknown>
type Slice = { entities?: Table }
type State = Record<string, Slice>

function shardOf(id: string) {
	let hash = 0
	for (let index = 0; index < id.length; index++)
		hash = (hash * 31 + id.charCodeAt(index)) % 65_521
	return hash % SHARDS
}

function changedShards(before: Table, after: Table) {
	const shards = new Map<number, Table>()
	if (before === after) return shards
	for (const id in after)
		if (after[id] !== before[id]) shards.set(shardOf(id), {})
	for (const id in before) if (!(id in after)) shards.set(shardOf(id), {})
	for (const id in after) {
		const shard = shards.get(shardOf(id))
		if (shard) shard[id] = after[id]
	}
	return shards
}

function changedRecords(before: State, after: State) {
	const changes: Record<string, unknown> = {}
	for (const [name, slice] of Object.entries(after)) {
		if (slice === before[name]) continue
		changes[PREFIX + name] = { ...slice, entities: slice.entities && {} }
		for (const [shard, rows] of changedShards(
			before[name]?.entities ?? {},
			slice.entities ?? {}
		))
			changes[`${PREFIX}${name}/${shard}`] = { entities: rows }
	}
	return changes
}

function assemble(records: Map<string, Slice>) {
	const state: State = {}
	for (const [record, { entities, ...fields }] of records) {
		const [name = ''] = record.slice(PREFIX.length).split('/')
		const slice: Slice = Object.assign((state[name] ??= {}), fields)
		if (entities) Object.assign((slice.entities ??= {}), entities)
	}
	return state
}

/**
 * The encrypted storage of redux-persist. A slice's `entities` are spread over
 * shards, so a change to one row rewrites one shard.
 *
 * It reads before redux-persist starts, because that library answers a failed
 * read by writing the defaults over what was saved. It also drops write errors,
 * so they go to `report`, and the next save covers what the failed one held.
 */
export async function openStateStorage(
	cache: Cache,
	report: (error: unknown) => void
) {
	let saved = assemble(await cache.readAll<Slice>(PREFIX))
	let latest = saved

	const save = coalesce(async () => {
		const state = latest
		await cache.write(changedRecords(saved, state))
		saved = state
	})

	return {
		getItem: async () => saved,
		setItem(_key: string, state: State) {
			latest = { ...state }
			return save().catch(report)
		},
		async removeItem() {
			saved = latest = {}
			await cache.write(
				Object.fromEntries(
					(await cache.names(PREFIX)).map(name => [name, null])
				)
			)
		},
		/** Rejects if the newest state handed to `setItem` cannot be stored. */
		confirm: async () => (saved === latest ? undefined : save())
	}
}
