import { join } from 'node:path'

import { LOOKS, playTours } from './tours'

const FOLDER = join(__dirname, '../../screenshots')

playTours('Pictures', LOOKS, (page, name) =>
	page.screenshot({
		path: join(FOLDER, `${name}.png`),
		animations: 'disabled'
	})
)
