import { stopClients } from '../../test/support/client'
import { newestCode } from '../mail-catcher'
import { MAIL_PATH } from '../mail-page'
import { SAMPLE_LOGINS, fillWithSamples } from './fill'

const url = `http://localhost:${process.env.PORT || 3000}`

const codeFor = async (email: string) =>
	newestCode(await (await fetch(`${url}${MAIL_PATH}.json`)).json(), email)

fillWithSamples({ url, codeFor })
	.then(stopClients)
	.then(
		() => {
			console.log(`Sign in at ${url} as one of these:`)
			console.table(SAMPLE_LOGINS)
		},
		(error: Error) => {
			console.error(
				`${error.message}\nThis needs "npm run dev" running at ${url}, without the sample accounts yet.`
			)
			process.exit(1)
		}
	)
