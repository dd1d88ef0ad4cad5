import type { ComponentType } from 'react'

import { CreateAccount } from '@/components/screens/create-account/CreateAccount'
import { ForgotPassword } from '@/components/screens/recovery/ForgotPassword'
import { LostPassphrase } from '@/components/screens/recovery/LostPassphrase'
import { SignIn } from '@/components/screens/sign-in/SignIn'
import { Unlock } from '@/components/screens/unlock/Unlock'

export type GateScreenName =
	'SignIn' | 'CreateAccount' | 'ForgotPassword' | 'Unlock' | 'LostPassphrase'

export interface GateRoute {
	name: GateScreenName
	component: ComponentType
	/** The first screen has none: it shows the address that the user is going to. */
	path?: string
}

export const SIGN_IN_SCREENS: GateRoute[] = [
	{ name: 'SignIn', component: SignIn },
	{
		name: 'CreateAccount',
		component: CreateAccount,
		path: '/app/create-account'
	},
	{
		name: 'ForgotPassword',
		component: ForgotPassword,
		path: '/app/forgot-password'
	}
]

export const UNLOCK_SCREENS: GateRoute[] = [
	{ name: 'Unlock', component: Unlock },
	{
		name: 'LostPassphrase',
		component: LostPassphrase,
		path: '/app/lost-passphrase'
	}
]
