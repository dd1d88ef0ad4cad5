import { ZxcvbnFactory } from '@zxcvbn-ts/core'
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common'

// The estimate's time grows steeply with length, and these bounds keep typing smooth.
const estimator = new ZxcvbnFactory({
	dictionary,
	graphs: adjacencyGraphs,
	maxLength: 48,
	l33tMaxSubstitutions: 16
})

/** From 0, guessed at once, to 4. `known` is what a guesser would try first. */
export const strengthOf = (passphrase: string, known: string[]) =>
	estimator.check(
		passphrase,
		known.flatMap(text => [text, ...text.split(/[\s@.]+/)])
	).score
