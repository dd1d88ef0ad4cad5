import { commit, database, empty } from './database.web'
import type { RecordStore } from './storage.interface'

export const createRecords = (): RecordStore => ({
	read: async name => (await (await database()).get('records', name)) ?? null,
	names: async prefix =>
		(await database()).getAllKeys(
			'records',
			IDBKeyRange.bound(prefix, `${prefix}\uffff`)
		),
	write: changes => commit('records', changes),
	clear: () => empty('records')
})
