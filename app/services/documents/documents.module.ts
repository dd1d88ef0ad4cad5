import type { Pins } from '../contacts/pins.service'
import type { Core } from '../session/core.service'
import type { ThreadServices } from '../threads/threads.module'

export const createDocumentServices = (
	..._needs: [Core, Pins, ThreadServices]
) => ({})

export type DocumentServices = ReturnType<typeof createDocumentServices>
