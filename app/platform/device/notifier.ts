import type { Notifier } from './device.interface'

/** A suspended app hears nothing without a vendor's push service, so phones use badges and e-mail. */
export const notifier: Notifier = {
	permission: () => 'unsupported',
	ask: async () => 'unsupported',
	show: () => {}
}
