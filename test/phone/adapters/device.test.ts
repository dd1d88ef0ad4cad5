import * as LocalAuthentication from 'expo-local-authentication'
import * as ScreenCapture from 'expo-screen-capture'
import * as SecureStore from 'expo-secure-store'
import { AppState, Linking, Platform } from 'react-native'

import { biometrics } from '@/platform/device/biometrics'
import { links } from '@/platform/device/links'
import { presence } from '@/platform/device/presence'
import { screenGuard } from '@/platform/device/screen-guard'
import { deviceKey } from '@/platform/storage/device-key'

import { emptyDisk } from '../support/phone-disk'

jest.mock('expo-local-authentication')
jest.mock('expo-screen-capture')
jest.mock('expo-secure-store', () => ({
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
	deleteItemAsync: jest.fn()
}))

const keychain = new Map()
const secret = new Uint8Array([1, 2, 3])

beforeEach(() => {
	emptyDisk()
	keychain.clear()
	jest.clearAllMocks()
	SecureStore.getItemAsync.mockImplementation(
		async name => keychain.get(name)?.value ?? null
	)
	SecureStore.setItemAsync.mockImplementation(async (name, value, options) =>
		keychain.set(name, { ...options, ...keychain.get(name), value })
	)
	SecureStore.deleteItemAsync.mockImplementation(async name =>
		keychain.delete(name)
	)
	LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true })
})

describe('the device key', () => {
	test('is made once, and never leaves the device', async () => {
		await deviceKey.get()
		expect((await deviceKey.get()).extractable).toBe(false)
		expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1)
		expect(keychain.get('device-key').keychainAccessible).toBe(
			'this device only'
		)
	})

	test('is not taken over from an earlier install', async () => {
		await deviceKey.get()
		const earlier = keychain.get('device-key').value
		emptyDisk()
		await deviceKey.get()
		expect(keychain.get('device-key').value).not.toBe(earlier)
	})

	test('is not replaced when the keychain cannot be read', async () => {
		await deviceKey.get()
		SecureStore.getItemAsync.mockRejectedValue(
			new Error('The phone is locked')
		)
		await expect(deviceKey.get()).rejects.toThrow('locked')
		expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1)
	})
})

describe('biometrics', () => {
	test.each([
		['SECRET', false],
		['BIOMETRIC_WEAK', false],
		['BIOMETRIC_STRONG', true]
	])('with %s enrolled, available is %s', async (level, available) => {
		LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
			LocalAuthentication.SecurityLevel[level]
		)
		expect(await biometrics.isAvailable()).toBe(available)
	})

	test('the system guards the secret, and two callers share one prompt', async () => {
		expect(await biometrics.guard(secret)).toBe(true)
		expect(keychain.get('lock-key').requireAuthentication).toBe(true)
		expect(
			await Promise.all([biometrics.release(), biometrics.release()])
		).toEqual([secret, secret])
		expect(SecureStore.getItemAsync).toHaveBeenCalledTimes(1)
	})

	test('a cancel, and a changed enrolment, release nothing', async () => {
		await biometrics.guard(secret)
		SecureStore.getItemAsync.mockRejectedValueOnce(
			new Error('User canceled')
		)
		expect(await biometrics.release()).toBeNull()
		keychain.clear()
		expect(await biometrics.release()).toBeNull()
	})

	test('a refused set-up stores nothing', async () => {
		if (Platform.OS === 'ios')
			LocalAuthentication.authenticateAsync.mockResolvedValue({
				success: false,
				error: 'user_cancel'
			})
		else
			SecureStore.setItemAsync.mockRejectedValue(
				new Error('User canceled')
			)
		expect(await biometrics.guard(secret)).toBe(false)
		expect(keychain.size).toBe(0)
	})
})

test('only the background counts as leaving the app', () => {
	const heard = []
	presence.onChange(active => heard.push(active))
	const [[, report]] = AppState.addEventListener.mock.calls
	for (const state of [
		'inactive',
		'active',
		'inactive',
		'background',
		'active'
	])
		report(state)
	expect(heard).toEqual([false, true])
})

test('closing a view-only file leaves the app switcher covered', () => {
	const uncover = screenGuard.hideInSwitcher()
	screenGuard.blockCapture()()
	const [cover, uncovered] = Platform.select({
		ios: [
			ScreenCapture.enableAppSwitcherProtectionAsync,
			ScreenCapture.disableAppSwitcherProtectionAsync
		],
		android: [
			ScreenCapture.preventScreenCaptureAsync,
			ScreenCapture.allowScreenCaptureAsync
		]
	})
	expect(cover).toHaveBeenCalledTimes(1)
	expect(uncovered).not.toHaveBeenCalled()
	uncover()
	expect(uncovered).toHaveBeenCalledTimes(1)
})

test('only web and e-mail links leave the app', async () => {
	await expect(links.open('intent://scan')).rejects.toThrow(
		'only web and e-mail'
	)
	expect(Linking.openURL).not.toHaveBeenCalled()
})
