import { expect, it } from 'vitest'

import { timelineOf } from './timeline'

const at = (day, minute) => new Date(2020, 0, day, 12, minute).toISOString()
const message = (
	number,
	sender_id,
	created_at,
	body = { type: 'text', text: 'Hi' }
) => ({
	id: `${sender_id}${number}`,
	number,
	sender_id,
	created_at,
	body
})
const messages = [
	message(11, 'ann', at(1, 0)),
	message(12, 'ann', at(1, 1)),
	message(13, 'ann', at(1, 30)),
	message(14, 'me', at(2, 0)),
	message(15, 'ann', at(2, 1))
]

const draw = changes =>
	timelineOf({
		userId: 'me',
		after: 10,
		hasOlder: false,
		messages,
		notices: [],
		unread: { after: 15, count: 0 },
		...changes
	})
		.map(item => item.text ?? (item.first ? item.key : `+${item.key}`))
		.join(' | ')

it('groups bubbles, and puts days, changes and the divider between them', () => {
	const notices = [
		{ key: 'n', after: 13, created_at: at(2, 0), text: 'Bo left' }
	]
	expect(draw({ notices, unread: { after: 13, count: 1 } })).toBe(
		'1 Jan 2020 | ann11 | +ann12 | ann13 | 2 Jan 2020 | Bo left | me14 | 1 unread | ann15'
	)
})

it('starts with no line that would move as older messages come in', () => {
	expect(draw({ hasOlder: true, unread: { after: 0, count: 14 } })).toBe(
		'ann11 | +ann12 | ann13 | 2 Jan 2020 | me14 | ann15'
	)
})

it('shows one line for all that is from before a key reset', () => {
	const body = { type: 'absent', reason: 'reset' }
	expect(
		draw({
			messages: [11, 12].map(number =>
				message(number, 'ann', at(1, 0), body)
			)
		})
	).toBe('1 Jan 2020 | From before your key reset')
})
