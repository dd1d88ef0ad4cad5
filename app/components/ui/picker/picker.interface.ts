/** One value out of a few. */
export interface Choice<Value> {
	label: string
	options: readonly { value: Value; label: string; detail?: string }[]
	value: Value
	onChange: (value: Value) => void
}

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
