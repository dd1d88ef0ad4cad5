import HardDrive from 'lucide-react-native/icons/hard-drive'
import { useEffect } from 'react'

import { ListRow } from '@/components/ui/list/ListRow'
import { ProgressBar } from '@/components/ui/progress/ProgressBar'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { formatSize } from '@/utils/format'

export function StorageRow() {
	const { profile, sync } = useSession()
	const usage = useAppSelector(state => state.profile.current)
	const used = usage ? formatSize(usage.used_bytes) : 'Not known yet'
	const quota = usage?.quota_bytes

	useEffect(() => sync.inBackground(profile.reload()), [profile, sync])

	return (
		<ListRow
			title='Storage used'
			subtitle={quota ? `${used} of ${formatSize(quota)}` : used}
			icon={HardDrive}
		>
			{!!quota && (
				<ProgressBar
					label='Storage used'
					value={usage.used_bytes / quota}
					className='mt-1.5'
				/>
			)}
		</ListRow>
	)
}
