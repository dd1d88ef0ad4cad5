const {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod
} = require('expo/config-plugins')
const { mkdir, writeFile } = require('node:fs/promises')
const { join } = require('node:path')

const policy = cleartext => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
	<base-config cleartextTrafficPermitted="${cleartext}">
		<trust-anchors>
			<certificates src="system" />
			<certificates src="user" />
		</trust-anchors>
	</base-config>
</network-security-config>
`

/** Only a debug build may use plain HTTP, for Metro and the development server. */
const POLICIES = {
	main: policy(false),
	debug: policy(true),
	debugOptimized: policy(true)
}

/** Left alone, Android's web view reports to Google. */
const WEB_VIEW = {
	'android.webkit.WebView.EnableSafeBrowsing': 'false',
	'android.webkit.WebView.MetricsOptOut': 'true'
}

function editManifest(config) {
	const { Manifest } = AndroidConfig
	const application = Manifest.getMainApplicationOrThrow(config.modResults)
	application.$['android:networkSecurityConfig'] =
		'@xml/network_security_config'
	for (const [name, value] of Object.entries(WEB_VIEW))
		Manifest.addMetaDataItemToMainApplication(application, name, value)
	return config
}

async function writePolicies(config) {
	const sources = join(config.modRequest.platformProjectRoot, 'app/src')
	for (const [build, xml] of Object.entries(POLICIES)) {
		const folder = join(sources, build, 'res/xml')
		await mkdir(folder, { recursive: true })
		await writeFile(join(folder, 'network_security_config.xml'), xml)
	}
	return config
}

/** Android ignores a CA that an organisation installed, unless the app opts in. */
module.exports = config =>
	withDangerousMod(withAndroidManifest(config, editManifest), [
		'android',
		writePolicies
	])
