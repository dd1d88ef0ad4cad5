/** A refusal whose message says what happened and what to do next, and is shown as it is. */
export class UserError extends Error {
	override name = 'UserError'
}
