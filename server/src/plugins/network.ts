import plugin from 'fastify-plugin'
import ipaddr from 'ipaddr.js'

declare module 'fastify' {
	interface FastifyRequest {
		/** What limits count by: an IPv4 address, or the /64 that one IPv6 subscriber controls. */
		readonly network: string
	}
}

/** Some proxies forward the port with the address. */
const WITH_PORT = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/

function networkOf(forwarded = '') {
	const ip = forwarded.replace(WITH_PORT, '$1$2')
	return ipaddr.isValid(ip)
		? ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
		: 'unknown'
}

export const network = plugin(async app => {
	app.decorateRequest('network', {
		getter() {
			return networkOf(this.ip)
		}
	})
})
