import { createProfile } from '../account/profile.service'
import { createContacts } from '../contacts/contacts.service'
import { createPins } from '../contacts/pins.service'
import { createDocumentServices } from '../documents/documents.module'
import { createScanServices } from '../scan/scan.module'
import { createThreadServices } from '../threads/threads.module'
import { type SessionSeed, openCore } from './core.service'

/** Everything that exists while the keys are in memory. */
export async function openSession(seed: SessionSeed) {
	const { core, life } = await openCore(seed)
	const profile = createProfile(core)
	const pins = createPins(core)
	const contacts = createContacts(core, pins)
	const messaging = createThreadServices(core, pins, contacts)
	const vault = createDocumentServices(core, pins, messaging)
	const scanning = createScanServices(core, vault)
	life.start()
	return {
		life,
		session: {
			...core,
			profile,
			pins,
			contacts,
			...messaging,
			...vault,
			...scanning
		}
	}
}

export type OpenedSession = Awaited<ReturnType<typeof openSession>>
export type Session = OpenedSession['session']
