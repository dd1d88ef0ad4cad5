const FIRST_MS = 500
const LONGEST_MS = 30_000

/** Doubles with each failure. The jitter keeps devices from returning all at once. */
export const backoffMs = (failures: number) =>
	Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1)) *
	(0.5 + Math.random() / 2)
