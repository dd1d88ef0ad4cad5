import { act, screen } from '@testing-library/react-native'

import { fill, launch, newPhone, people, press, sees } from '../support/phone'

const LOCKED = 'Waxfold is locked'
const OPEN = 'No documents yet'

async function leaveFor(phone, minutes) {
	await act(async () => phone.hands.setActive(false))
	const clock = jest
		.spyOn(Date, 'now')
		.mockReturnValue(new Date().getTime() + minutes * 60_000)
	await act(async () => {
		phone.hands.setActive(true)
		clock.mockRestore()
	})
}

async function lockedPhone({ enrolled }) {
	const [backend, ann] = await people('Ann')
	ann.hands.biometrics.enrolled = enrolled
	await launch(ann)
	await press('Settings')
	await press('App lock', 'switch')
	await screen.findByRole('switch', { name: 'App lock', checked: true })
	await press('Back')
	await sees(OPEN)
	return [backend, ann]
}

test('a new phone signs in at a typed address, and unlocks', async () => {
	const [backend, { login }] = await people('Ann')
	const phone = await launch(await newPhone(backend))

	await fill({
		Server: ' Vault.Example.org/ ',
		'E-mail': login.email,
		Password: 'not the password'
	})
	await press('Sign in')
	await sees('Wrong e-mail or password.')

	await fill({ Password: login.password })
	await press('Sign in')
	await fill({ Passphrase: login.passphrase })
	await press('Unlock')
	await sees(OPEN)
	expect(phone.gate.serverUrl).toBe(backend.url)
})

test('Acceptance 8: after 3 minutes away the biometric prompt appears, and cancelling offers the passphrase', async () => {
	const [backend, ann] = await lockedPhone({ enrolled: true })
	const { biometrics } = ann.hands
	expect(ann.hands.switcherCovers).toBe(1)

	await leaveFor(ann, 1)
	expect(screen.getByText(OPEN)).toBeOnTheScreen()
	expect(biometrics.prompts).toBe(0)

	biometrics.passes = false
	await act(async () => backend.setOnline(false))
	await leaveFor(ann, 3)
	await sees(LOCKED)
	expect(biometrics.prompts).toBe(1)
	expect(screen.queryByText(OPEN, { includeHiddenElements: true })).toBeNull()

	await fill({ Passphrase: ann.login.passphrase })
	await press('Unlock')
	await sees(OPEN)
})

test('at launch, a passed biometric check opens the lock', async () => {
	const [, ann] = await lockedPhone({ enrolled: true })
	screen.unmount()
	await launch(ann)
	await sees(OPEN)
	expect(ann.hands.biometrics.prompts).toBe(1)
})

test('with no biometrics enrolled, the lock asks only for the passphrase', async () => {
	const [, ann] = await lockedPhone({ enrolled: false })
	await leaveFor(ann, 3)
	await sees(LOCKED)
	expect(ann.hands.biometrics.prompts).toBe(0)
	expect(screen.queryByText('Use fingerprint or face')).toBeNull()
})
