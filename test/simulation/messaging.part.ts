import { expect } from 'vitest'

import { messageIdOf, previewOf } from '@/libs/messages/entries'
import { selectThreads } from '@/store/threads/threads.selectors'

import {
	fetchThread,
	group,
	messagesOf,
	openableBy,
	threadOf
} from '../support/threads'

const FAIR_FAILURE = /no longer a member|Only the owner/

export async function createPart({ server, users, devices, pick, below }) {
	await group(users[0], users.slice(1, 3), 'One')
	await group(users[1], users.slice(2), 'Two')
	/** Every text that was queued, by message id. */
	const written = new Map()
	let count = 0

	const someoneElse = device =>
		pick(users.filter(user => user.me.id !== device.me.id)).me
	const inThread = (suits, act) => device => {
		const thread = pick(
			selectThreads(device.state).filter(
				thread => thread.canSend && suits(thread, device)
			)
		)
		return thread && act(device.session.threads, thread, device)
	}
	const isOwner = thread => thread.isOwner
	const endsInOwnText = ({ latest: { message } }, device) =>
		message?.sender_id === device.me.id && message.body.type === 'text'

	async function write(device, id) {
		const text = `Message ${++count}`
		await device.session.threads.say(id, text)
		const { client_id } = device.state.outbox.items.find(
			item => item.payload.body?.text === text
		)
		written.set(messageIdOf({ sender_id: device.me.id, client_id }), text)
	}

	async function checkThread(id) {
		const epochs = await server.sql(
			'select number, member_ids from thread_epochs where thread_id = $1 order by 1',
			[id]
		)
		const rows = await server.sql(
			'select * from messages where thread_id = $1 order by number',
			[id]
		)
		const epochsOf = ({ me }) =>
			epochs
				.filter(epoch => epoch.member_ids.includes(me.id))
				.map(epoch => epoch.number)
		const rowsFor = client =>
			rows.filter(row => epochsOf(client).includes(row.key_epoch))
		expect(rows.map(row => row.number)).toEqual(
			rows.map((_, index) => index + 1)
		)

		const present = await server.sql(
			'select user_id from thread_members where thread_id = $1 and active order by 1',
			[id]
		)
		const memberIds = present.map(row => row.user_id)
		const views = new Map()
		for (const device of devices) {
			const thread = threadOf(device, id)
			expect(thread?.active ?? false).toBe(
				memberIds.includes(device.me.id)
			)
			if (!thread?.active) continue
			expect(thread.members.map(member => member.id).sort()).toEqual(
				memberIds
			)
			await expect
				.poll(
					async () =>
						(await fetchThread(device, id)).unread -
						threadOf(device, id).unread
				)
				.toBe(0)

			const messages = (await messagesOf(device, id)).filter(
				message => !message.queued
			)
			const due = rowsFor(device).filter(row => !row.silent)
			expect(messages.map(message => message.id)).toEqual(
				due.map(messageIdOf)
			)
			for (const [
				index,
				{ fingerprint, ...message }
			] of messages.entries()) {
				const { key_epoch, ciphertext } = due[index]
				if (ciphertext !== null)
					expect(message.body.type).not.toBe('absent')
				if (message.body.type === 'text' && !message.edited)
					expect(previewOf(message.body)).toBe(
						written.get(message.id)
					)
				// Someone who was away for a while has missed the edits of that time.
				const witness = `${message.id} ${epochsOf(device).filter(number => number >= key_epoch)}`
				expect(message).toEqual(views.get(witness) ?? message)
				views.set(witness, message)
			}
		}

		const known = devices.flatMap(
			device => threadOf(device, id)?.chain ?? []
		)
		const chain = epochs.flatMap(
			({ number }) => known.find(epoch => epoch.number === number) ?? []
		)
		for (const user of chain.length > 0 ? users : []) {
			const allowed = rowsFor(user).map(row => row.number)
			expect(allowed).toEqual(
				expect.arrayContaining(await openableBy(server, user, chain))
			)
		}
	}

	return {
		actions: {
			write: [
				30,
				inThread(Boolean, (_, { id }, device) => write(device, id))
			],
			writeDirectly: [
				3,
				async device =>
					write(
						device,
						await device.session.threads.directWith(
							someoneElse(device)
						)
					)
			],
			edit: [
				6,
				inThread(endsInOwnText, (threads, { id, latest }) =>
					threads.edit(id, latest.message, `Edit ${++count}`)
				)
			],
			delete: [
				3,
				inThread(endsInOwnText, (threads, { id, latest }) =>
					threads.deleteForEveryone(id, [latest.message])
				)
			],
			react: [
				3,
				inThread(
					thread => thread.latest.message,
					(threads, { id, latest }) =>
						threads.react(
							id,
							latest.message,
							pick(['👍', '❤️', null])
						)
				)
			],
			read: [
				4,
				inThread(Boolean, (threads, { id, last }) =>
					threads.markRead(id, last.number - below(2))
				)
			],
			found: [
				1,
				device =>
					device.session.threads.createGroup(`Group ${++count}`, [
						someoneElse(device)
					])
			],
			rename: [
				2,
				inThread(isOwner, (threads, { id }) =>
					threads.rename(id, `Group ${++count}`)
				)
			],
			add: [
				12,
				inThread(isOwner, (threads, { id }, device) =>
					threads.addMembers(id, [someoneElse(device)])
				)
			],
			remove: [
				6,
				inThread(isOwner, (threads, { id }, device) =>
					threads.removeMember(id, someoneElse(device).id)
				)
			],
			leave: [
				2,
				inThread(
					thread => thread.members.length > 2,
					(threads, { id }) => threads.leave(id)
				)
			]
		},

		async check() {
			for (const { id } of await server.sql('select id from threads'))
				await checkThread(id)

			const accounted = new Set(
				(
					await server.sql(
						'select sender_id, client_id from messages'
					)
				).map(messageIdOf)
			)
			for (const { me, state } of devices)
				for (const { kind, client_id, error } of state.outbox.items) {
					if (/^(message|thread)\./.test(kind))
						expect(error).toMatch(FAIR_FAILURE)
					accounted.add(messageIdOf({ sender_id: me.id, client_id }))
				}
			expect(written.size).toBeGreaterThan(20)
			expect(
				[...written].filter(([id]) => !accounted.has(id)),
				'lost without a word'
			).toEqual([])
		}
	}
}
