export const LIMITS = {
	/** Plain bytes. The server allows for the tags that sealing adds. */
	fileBytes: 52_428_800,
	titleLength: 120,
	nameLength: 80,
	messageLength: 4000,
	minPasswordLength: 8,
	minPassphraseLength: 10,
	minGroupMembers: 2,
	groupMembers: 50,
	documentsPerShare: 100,
	pdfPages: 200,
	imagePixels: 200_000_000
} as const

export const KDF = { iterations: 310_000, saltBytes: 16 } as const

export const CODE_DIGITS = 6
