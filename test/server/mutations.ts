import fc from 'fast-check'

const SEED = 20_270_107

export const sample = (arbitrary, numRuns) =>
	fc.sample(arbitrary, { seed: SEED, numRuns })

const AWKWARD = [
	...[undefined, null, true, [], {}, [[]], { toString: 1 }],
	...[0, -1, 1.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308],
	...[
		'',
		' ',
		'a\0b',
		'\ud800',
		'\u202e😀',
		"'; --",
		'%',
		'AAAA',
		'x'.repeat(5000)
	],
	...[
		'0000-01-01T00:00:00Z',
		'9999-12-31T23:59:59.9999999Z',
		'2027-02-30T00:00:00Z'
	],
	...[
		'00000000-0000-0000-0000-000000000000',
		'5f0c1c1e-7f55-4d0e-9a55-3d2f6c1b8e01'
	]
]

const isBranch = value =>
	value && typeof value === 'object' && !(value instanceof Uint8Array)

function nearMisses(value) {
	if (Array.isArray(value)) return [[...value, ...value]]
	if (typeof value !== 'string') return []
	return sample(
		fc.tuple(fc.nat(value.length), fc.constantFrom(...'0aA/=')),
		6
	).map(
		([at, character]) =>
			value.slice(0, at) + character + value.slice(at + 1)
	)
}

/** Copies of `tree` that each have one value changed: to something awkward, random, nearly right, or one of `others`. */
export function mutationsOf(tree, others = []) {
	const replacements = [
		...AWKWARD,
		...sample(fc.jsonValue({ stringUnit: 'binary' }), 4),
		...others
	]

	function* below(branch) {
		for (const [key, value] of Object.entries(branch))
			for (const next of [
				...replacements,
				...nearMisses(value),
				...(isBranch(value) ? below(value) : [])
			])
				yield Array.isArray(branch)
					? branch.with(key, next)
					: { ...branch, [key]: next }
	}

	return isBranch(tree) ? [...below(tree)] : []
}
