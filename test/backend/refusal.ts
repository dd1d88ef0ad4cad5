export class Refusal extends Error {
	constructor(code, message, stored?) {
		super(message)
		this.code = code
		this.stored = stored
	}
}

export function found(record) {
	if (!record) throw new Refusal('not_found', 'That does not exist.')
	return record
}

/** Compare-and-set. */
export function follows(current, next) {
	if (next !== current + 1)
		throw new Refusal('stale', 'That changed meanwhile.')
}

export function once(stored) {
	if (stored)
		throw new Refusal('duplicate', 'That is already stored.', stored)
}
