import { chromium } from '@playwright/test'
import * as skiaTypes from '@shopify/react-native-skia/lib/commonjs/skia/types'
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb'

import { createDarkroom } from '@/libs/scan/darkroom'
import { createSkiaDecoder } from '@/platform/imaging/skia/skia-raster'

import { chromiumOptions } from './chromium'
import { openDarkroomPage } from './darkroom-page'

/** The phone's darkroom, with CanvasKit in place of the native Skia. */
export async function skiaDarkroom() {
	await LoadSkiaWeb()
	const library = { ...skiaTypes, Skia: JsiSkApi(globalThis.CanvasKit) }
	return createDarkroom(createSkiaDecoder(library, async () => {}))
}

/** The web's darkroom, in Chromium. */
export async function browserDarkroom() {
	const browser = await chromium.launch(chromiumOptions())
	const page = await browser.newPage()
	await openDarkroomPage(page, 'app/platform/imaging/developer.web.ts')
	const developer = await page.evaluateHandle('entry.createDeveloper()')
	const call =
		name =>
		(file, ...rest) =>
			developer.evaluate(
				(room, [name, ...job]) => room[name](...job),
				[name, new Uint8Array(file), ...rest]
			)
	return {
		scan: call('scan'),
		print: call('print'),
		close: () => browser.close()
	}
}
