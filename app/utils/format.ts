import dayjs from 'dayjs'

type Moment = string | number | Date

const UNITS = ['KB', 'MB', 'GB', 'TB']

const daysAgo = (moment: Moment) =>
	dayjs().startOf('day').diff(dayjs(moment).startOf('day'), 'day')

/** "1 page", "1,200 pages" */
export const plural = (count: number, one: string, many = `${one}s`) =>
	`${count.toLocaleString('en-GB')} ${count === 1 ? one : many}`

/** "09:41" */
export const formatTime = (moment: Moment) => dayjs(moment).format('HH:mm')

/** "4 Jan", or "4 Jan 2025" in another year */
export const formatDate = (moment: Moment) =>
	dayjs(moment).format(
		dayjs().isSame(moment, 'year') ? 'D MMM' : 'D MMM YYYY'
	)

/** "Today", "Yesterday", "4 Jan" */
export const formatDay = (moment: Moment) =>
	['Today', 'Yesterday'][daysAgo(moment)] ?? formatDate(moment)

/** "Today 09:41" */
export const formatDayAndTime = (moment: Moment) =>
	`${formatDay(moment)} ${formatTime(moment)}`

/** "09:41" today, "Tue" within a week, then "4 Jan" */
export function formatRecent(moment: Moment) {
	const days = daysAgo(moment)
	if (days === 0) return formatTime(moment)
	return days > 0 && days < 7
		? dayjs(moment).format('ddd')
		: formatDate(moment)
}

/** "720 KB", "2.4 MB". A KB is 1,024 bytes, as in the size limit. */
export function formatSize(bytes: number) {
	if (bytes < 1000) return plural(Math.round(bytes), 'byte')
	let size = bytes / 1024
	let unit = 0
	for (; size >= 999.5 && unit < UNITS.length - 1; unit++) size /= 1024
	return `${Number(size.toFixed(unit > 0 && size < 100 ? 1 : 0))} ${UNITS[unit]}`
}
