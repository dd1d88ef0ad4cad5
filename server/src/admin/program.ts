import { emailSchema } from '@waxfold/protocol'
import { Command, InvalidArgumentError } from 'commander'

import { MEGABYTE } from '../blobs/storage'
import type { Admin } from './admin.service'
import type { BlobReports } from './blob-chores'

type Users = Awaited<ReturnType<Admin['listUsers']>>

function parseEmail(typed: string) {
	const { data, error } = emailSchema.safeParse(typed)
	if (error) throw new InvalidArgumentError(error.issues[0]?.message ?? '')
	return data
}

function tabulate(users: Users) {
	const rows = [
		['E-MAIL', 'STATE', 'USED MB', 'SIGN-INS', 'JOINED', 'NAME'],
		...users.map(user => [
			user.email,
			user.suspended ? 'suspended' : 'active',
			(user.used_bytes / MEGABYTE).toFixed(1),
			String(user.sign_ins),
			user.created_at.slice(0, 10),
			user.display_name
		])
	]
	const widths = rows.reduce<number[]>(
		(widest, row) =>
			row.map((cell, at) => Math.max(cell.length, widest[at] ?? 0)),
		[]
	)
	return rows
		.map(row =>
			row
				.map((cell, at) => cell.padEnd(widths[at] ?? 0))
				.join('  ')
				.trimEnd()
		)
		.join('\n')
}

/** `run` opens the database only once a command needs it, so `--help` needs no settings. */
export function createProgram(
	run: (command: (admin: Admin) => Promise<void>) => Promise<void>,
	print: (line: string) => void = console.log
) {
	const program = new Command('npm run admin --')
		.description(
			'Administers a Waxfold server. It takes the server’s own settings.'
		)
		.showHelpAfterError()

	const aboutUser = (
		name: string,
		description: string,
		action: Exclude<keyof Admin, 'listUsers' | 'blobs'>,
		done: string
	) =>
		program
			.command(name)
			.description(description)
			.argument('<email>', 'the e-mail address', parseEmail)
			.action((email: string) =>
				run(async admin => {
					await admin[action](email)
					print(`${done} ${email}`)
				})
			)

	const aboutBlobs = (done: string, chore: (admin: Admin) => BlobReports) =>
		run(async admin => {
			let total = 0
			let faulty = 0
			for await (const { key, email, fault } of chore(admin)) {
				total++
				if (!fault) continue
				faulty++
				print(`${fault}  ${key}  ${email}`)
			}
			if (faulty)
				throw new Error(
					`Blobs missing or damaged: ${faulty} of ${total}`
				)
			print(`Blobs ${done}: ${total}`)
		})

	program
		.command('users')
		.description('list the users with their usage')
		.option('--json', 'print JSON')
		.action(({ json }: { json?: boolean }) =>
			run(async admin => {
				const users = await admin.listUsers()
				print(json ? JSON.stringify(users, null, 2) : tabulate(users))
			})
		)

	aboutUser(
		'invite',
		'let an address sign up, and mail it an invitation',
		'invite',
		'Invited'
	)
	aboutUser(
		'suspend',
		'shut a user out at once, and keep their data',
		'suspend',
		'Suspended'
	)
	aboutUser(
		'restore',
		'let a suspended user sign in again',
		'restore',
		'Restored'
	)
	aboutUser(
		'sign-out',
		'end all of a user’s sign-ins at once',
		'signOut',
		'Signed out'
	)
	aboutUser(
		'delete',
		'delete a user with their documents, keys and shares',
		'delete',
		'Deleted'
	).requiredOption('--yes', 'confirm that this cannot be undone')

	program
		.command('verify')
		.description('check every blob against its hash')
		.action(() => aboutBlobs('verified', ({ blobs }) => blobs.verify()))
	program
		.command('save-blobs <folder>')
		.description('copy the blobs that a backup folder lacks into it')
		.action((folder: string) =>
			aboutBlobs('saved', ({ blobs }) => blobs.saveTo(folder))
		)
	program
		.command('load-blobs <folder>')
		.description('replace missing and damaged blobs from a backup folder')
		.action((folder: string) =>
			aboutBlobs('loaded', ({ blobs }) => blobs.loadFrom(folder))
		)

	return program
}
