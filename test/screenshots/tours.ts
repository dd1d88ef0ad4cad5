import type { Page } from '@playwright/test'

import { test } from '../browser/support/fixtures'
import * as account from './account.scenes'
import * as documents from './documents.scenes'
import * as scan from './scan.scenes'
import * as threads from './threads.scenes'

const NARROW = { width: 390, height: 800 }
const WIDE = { width: 1280, height: 800 }
const TOURS = { ...account, ...documents, ...scan, ...threads }

export const LOOKS = [
	{ viewport: NARROW, colorScheme: 'light' },
	{ viewport: NARROW, colorScheme: 'dark' },
	{ viewport: WIDE, colorScheme: 'light' },
	{ viewport: WIDE, colorScheme: 'dark' }
] as const

/** Resolves once the page has stood still for a few frames. */
const settle = (page: Page) =>
	page.evaluate(async () => {
		for (let still = 0, before = ''; still < 6;) {
			await new Promise(requestAnimationFrame)
			const now = document.body.innerHTML
			still = now === before ? still + 1 : 0
			before = now
		}
	})

/**
 * Makes a test of each tour. A tour walks through the app on a wide screen and
 * calls `scene` at each state, which `inspect` then gets in each look.
 */
export function playTours(
	title: string,
	looks: readonly (typeof LOOKS)[number][],
	inspect: (page: Page, name: string) => Promise<unknown>
) {
	for (const [tourName, tour] of Object.entries(TOURS))
		test(`${title}: ${tourName}`, async ({
			server,
			origins,
			newDevice,
			newClient,
			newUser
		}) => {
			test.slow()
			let count = 0

			async function scene(page: Page, name: string) {
				const number = String(++count).padStart(2, '0')
				for (const { viewport, colorScheme } of looks) {
					await page.setViewportSize(viewport)
					await page.emulateMedia({
						colorScheme,
						reducedMotion: 'reduce'
					})
					await settle(page)
					await inspect(
						page,
						`${tourName}/${number}-${name}-${viewport.width}-${colorScheme}`
					)
				}
			}

			await tour({
				scene,
				server,
				origins,
				newDevice,
				newClient,
				newUser
			})
		})
}
