/** "1 version", "2 versions". */
export const countOf = (count: number, noun: string) =>
	`${count} ${noun}${count === 1 ? '' : 's'}`
