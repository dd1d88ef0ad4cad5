import type { HomeServer } from './network.interface'

export const homeServer: HomeServer = {
	url: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
	secure: true
}
