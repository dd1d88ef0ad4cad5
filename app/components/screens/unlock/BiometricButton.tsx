import ScanFace from 'lucide-react-native/icons/scan-face'
import { useEffect, useEffectEvent } from 'react'

import { Button } from '@/components/ui/button/Button'
import { useAction } from '@/hooks/useAction'
import { useServices } from '@/hooks/useServices'

/** Prompts once by itself as the lock appears, and again when pressed. */
export function BiometricButton() {
	const { account } = useServices()
	const [prompt, busy] = useAction(() => account.unlockWithBiometrics())
	const promptOnce = useEffectEvent(prompt)
	useEffect(() => promptOnce(), [])

	return (
		<Button
			label='Use fingerprint or face'
			icon={ScanFace}
			variant='quiet'
			busy={busy}
			onPress={prompt}
		/>
	)
}
