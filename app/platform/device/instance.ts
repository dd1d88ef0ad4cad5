import type { InstanceGuard } from './device.interface'

export const createInstanceGuard = (): InstanceGuard => ({
	claim: async () => true
})
