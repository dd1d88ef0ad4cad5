import { Button } from '@/components/ui/button/Button'
import { useAction } from '@/hooks/useAction'
import { useSession } from '@/hooks/useSession'

export function RetryButtons({ clientId }: { clientId: string }) {
	const { outbox } = useSession()
	const [retry] = useAction(() => outbox.retry(clientId))
	const [discard] = useAction(() => outbox.discard(clientId))
	return (
		<>
			<Button label='Retry' variant='link' onPress={() => retry()} />
			<Button label='Discard' variant='plain' onPress={() => discard()} />
		</>
	)
}
