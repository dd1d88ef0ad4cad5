import which from 'which'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Playwright's launch options for the installed Chromium, which then calls no host by itself. */
export function chromiumOptions(...args: string[]) {
	const executablePath: string | undefined = (
		process.env.CHROMIUM ? [process.env.CHROMIUM] : NAMES
	)
		.map(name => which.sync(name, { nothrow: true }))
		.find(path => path !== null)
	if (!executablePath)
		throw new Error(
			'Chromium was not found. Put it on PATH, or set CHROMIUM to its path.'
		)
	return {
		executablePath,
		args: [
			'--disable-gpu',
			'--disable-quic',
			'--no-first-run',
			'--disable-background-networking',
			'--disable-component-update',
			'--disable-sync',
			...args
		]
	}
}
