import type { Contacts } from '../contacts/contacts.service'
import type { Pins } from '../contacts/pins.service'
import type { Core } from '../session/core.service'

export const createThreadServices = (..._needs: [Core, Pins, Contacts]) => ({})

export type ThreadServices = ReturnType<typeof createThreadServices>
