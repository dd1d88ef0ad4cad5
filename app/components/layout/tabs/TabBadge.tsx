import { CountBadge } from '@/components/ui/badge/CountBadge'
import { useAppSelector } from '@/hooks/useAppSelector'
import type { TabData } from '@/navigation/navigation.interface'

export function TabBadge({ tab }: { tab: TabData }) {
	const count = useAppSelector(state => tab.selectBadge?.(state) ?? 0)
	return <CountBadge count={count} />
}
