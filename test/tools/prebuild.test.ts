import { XML } from 'expo/config-plugins'
import { execFile } from 'node:child_process'
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

const INPUTS = ['package.json', 'app.config.ts', 'plugins', 'app/assets']

let scratch
const read = path => readFile(join(scratch, path), 'utf8')
const readXml = async path => XML.parseXMLAsync(await read(path))
const namesOf = (nodes = []) => nodes.map(node => node.$['android:name'])
const run = (...args) =>
	promisify(execFile)('npx', ['--no', '--', ...args], {
		cwd: scratch,
		env: {
			...process.env,
			CI: '1',
			EXPO_OFFLINE: '1',
			EXPO_NO_TELEMETRY: '1'
		}
	})

beforeAll(async () => {
	scratch = await mkdtemp(join(tmpdir(), 'waxfold-prebuild-'))
	for (const input of INPUTS)
		await cp(input, join(scratch, input), { recursive: true })
	await symlink(resolve('node_modules'), join(scratch, 'node_modules'))
	await run('expo', 'prebuild', '--no-install')
}, 300_000)
afterAll(() => rm(scratch, { recursive: true, force: true }))

describe('Android', () => {
	let manifest, application
	beforeAll(async () => {
		manifest = (await readXml('android/app/src/main/AndroidManifest.xml'))
			.manifest
		application = manifest.application[0]
	})

	/** Gradle adds each linked library's permissions to the app's. */
	async function libraryPermissions() {
		const { dependencies } = JSON.parse(await read('package.json'))
		const manifests = await Promise.allSettled(
			Object.keys(dependencies).map(name =>
				readXml(
					`node_modules/${name}/android/src/main/AndroidManifest.xml`
				)
			)
		)
		return manifests.flatMap(
			({ value }) => value?.manifest['uses-permission'] ?? []
		)
	}

	test('asks for no permission that the app does not use', async () => {
		const asked = [
			...manifest['uses-permission'],
			...(await libraryPermissions())
		]
		const removed = namesOf(
			asked.filter(node => node.$['tools:node'] === 'remove')
		)
		const granted = new Set(
			namesOf(asked)
				.filter(name => !removed.includes(name))
				.map(name => name.replace('android.permission.', ''))
		)
		expect([...granted].sort()).toEqual([
			'ACCESS_NETWORK_STATE',
			'CAMERA',
			'DETECT_SCREEN_CAPTURE',
			'INTERNET',
			'USE_BIOMETRIC',
			'USE_FINGERPRINT',
			'WRITE_EXTERNAL_STORAGE'
		])
	})

	test('is left out of backups, and reports to nobody', () => {
		expect(application.$).toMatchObject({
			'android:allowBackup': 'false',
			'android:dataExtractionRules':
				'@xml/secure_store_data_extraction_rules'
		})
		const settings = application['meta-data'].map(({ $ }) => [
			$['android:name'],
			$['android:value']
		])
		expect(Object.fromEntries(settings)).toMatchObject({
			'android.webkit.WebView.EnableSafeBrowsing': 'false',
			'android.webkit.WebView.MetricsOptOut': 'true',
			'expo.modules.updates.ENABLED': 'false'
		})
	})

	test.each([
		['main', 'false'],
		['debug', 'true']
	])(
		'a %s build trusts an organisation’s installed CA, and plain HTTP is %s',
		async (build, cleartext) => {
			expect(application.$['android:networkSecurityConfig']).toBe(
				'@xml/network_security_config'
			)
			const policy = await readXml(
				`android/app/src/${build}/res/xml/network_security_config.xml`
			)
			expect(policy['network-security-config']['base-config']).toEqual([
				{
					$: { cleartextTrafficPermitted: cleartext },
					'trust-anchors': [
						{
							certificates: [
								{ $: { src: 'system' } },
								{ $: { src: 'user' } }
							]
						}
					]
				}
			])
		}
	)

	test.each(['SEND', 'SEND_MULTIPLE'])('takes any file by %s', action => {
		const filter = application.activity[0]['intent-filter'].find(node =>
			namesOf(node.action).includes(`android.intent.action.${action}`)
		)
		expect(filter.data).toEqual([{ $: { 'android:mimeType': '*/*' } }])
	})

	test('has its identifier', async () => {
		expect(await read('android/app/build.gradle')).toContain(
			"applicationId 'app.waxfold'"
		)
	})
})

describe('iOS', () => {
	const plist = async path =>
		(await read(`ios/${path}`)).replace(/>\s+</g, '><')

	test('explains each permission that it uses, and asks for no other', async () => {
		const texts = (await plist('Waxfold/Info.plist')).matchAll(
			/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g
		)
		const ours = expect.stringMatching(/^Waxfold /)
		expect(
			Object.fromEntries([...texts].map(match => match.slice(1)))
		).toEqual({
			Camera: ours,
			FaceID: ours,
			LocalNetwork: ours,
			PhotoLibrary: ours
		})
	})

	test('requires HTTPS, and opens its own links', async () => {
		const info = await plist('Waxfold/Info.plist')
		expect(info).toContain('<key>NSAllowsArbitraryLoads</key><false/>')
		expect(info).toContain('<string>waxfold</string>')
	})

	test('has a share extension for files, and no push entitlement', async () => {
		const extension = await plist('expo-sharing-extension/Info.plist')
		expect(extension).toContain(
			'<key>NSExtensionActivationSupportsFileWithMaxCount</key><integer>20</integer>'
		)
		const entitlements = await plist('Waxfold/Waxfold.entitlements')
		expect(entitlements).toContain('<string>group.app.waxfold</string>')
		expect(entitlements).not.toContain('aps-environment')
	})

	test('keeps its files out of backups', async () => {
		expect(await read('ios/Waxfold/AppDelegate.swift')).toMatch(
			/isExcludedFromBackup = true[^}]*return super\.application\(application, didFinish/
		)
	})
})
