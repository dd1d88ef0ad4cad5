import { befriend, signUp } from '../../test/support/client'
import {
	DOWNLOAD,
	VIEW,
	addVersion,
	storeDocument
} from '../../test/support/documents'
import {
	directThread,
	group,
	messageWith,
	messagesOf,
	say,
	settle
} from '../../test/support/threads'
import { loginFor } from '../logins'
import { drawPaper } from './draw-paper'
import { PAPERS, type Paper } from './papers.data'

export const SAMPLE_LOGINS = [
	{ ...loginFor('Ada'), name: 'Ada Marsh' },
	{ ...loginFor('Ben'), name: 'Ben Marsh' },
	{ ...loginFor('Clinic'), name: 'Riverside Clinic' },
	{ ...loginFor('Accountant'), name: 'Nora Lindqvist' }
]

interface SampleServer {
	url: string
	codeFor(email: string): Promise<string>
}

async function fileOf(paper: Paper) {
	const { bytes, thumbnail } = await drawPaper(paper)
	return [bytes, { thumbnail, fileName: `${paper.title}.pdf` }] as const
}

const store = async (
	client: Awaited<ReturnType<typeof signUp>>,
	paper: Paper
) => storeDocument(client, paper.title, ...(await fileOf(paper)))

/** A family, their clinic and their accountant, all made through the real client. */
export async function fillWithSamples(server: SampleServer) {
	const clients = await Promise.all(
		SAMPLE_LOGINS.map(login => signUp(server, login.name, { login }))
	)
	const [ada, ben, clinic, accountant] = clients
	await befriend(ada, ben, clinic, accountant)
	await befriend(ben, accountant)

	await store(ada, PAPERS.insurance)
	const payslip = await store(ada, PAPERS.payslip)
	const lease = await store(ada, PAPERS.lease)
	await addVersion(ada, lease, ...(await fileOf(PAPERS.revisedLease)))
	await ada.session.shares.send({
		documentIds: [lease],
		to: [ben.me],
		terms: DOWNLOAD,
		note: 'They agreed to the lower rent. See version 2.'
	})
	await settle(ada, ben)
	await say(
		ben,
		await directThread(ben, ada),
		'Well done! I’ll sign tonight.'
	)

	await accountant.session.requests.send(
		[ada.me, ben.me],
		['Payslip', 'Bank statement', 'Passport'],
		'For this year’s tax return, please.'
	)
	await settle(accountant, ada)
	const withAccountant = await directThread(ada, accountant)
	const [{ body: request }] = await messagesOf(ada, withAccountant)
	await ada.session.requests.answer(
		withAccountant,
		{
			request_id: request.request_id,
			lines: [{ line: 0, document_ids: [payslip] }]
		},
		DOWNLOAD
	)

	const family = await group(ada, [ben, clinic], 'Family')
	const appointment = 'Appointment on Friday at 10:30'
	await say(ada, family, appointment, 'Are the results in yet?')
	await ada.session.threads.pin(
		family,
		await messageWith(ada, family, appointment),
		true
	)
	await clinic.session.shares.send({
		documentIds: [
			await store(clinic, PAPERS.bloodTest),
			await store(clinic, PAPERS.referral)
		],
		to: [family],
		terms: VIEW,
		note: 'Both, ahead of Friday.'
	})
	await say(clinic, family, 'Nothing to worry about.')
	await settle(...clients)
}
