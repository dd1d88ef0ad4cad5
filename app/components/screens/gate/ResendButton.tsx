import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast/toast'
import { useAction } from '@/hooks/useAction'

export function ResendButton({ send }: { send: () => Promise<void> }) {
	const [resend, busy] = useAction(async () => {
		await send()
		toast.show('A new code is on its way')
	})
	return (
		<Button
			label='Send it again'
			variant='link'
			busy={busy}
			onPress={resend}
		/>
	)
}
