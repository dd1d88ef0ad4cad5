/** A person or a group that can be ticked. */
export interface PersonOption {
	id: string
	name: string
	detail: string
	/** Searched, and shown where two options have the same name. */
	email?: string
	tone?: 'soft' | 'ok' | 'seal'
	disabled?: boolean
}
