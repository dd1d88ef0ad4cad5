import Ban from 'lucide-react-native/icons/ban'
import Bell from 'lucide-react-native/icons/bell'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Mail from 'lucide-react-native/icons/mail'
import { useState } from 'react'

import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { SwitchRow } from '@/components/ui/switch/SwitchRow'
import { toast } from '@/components/ui/toast/toast'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useDialogs } from '@/hooks/useDialogs'
import { useSession } from '@/hooks/useSession'

import { selectBlocked } from '@/store/contacts/contacts.selectors'

const OPTIONS = [
	{
		name: 'read_receipts',
		title: 'Read receipts',
		subtitle: 'Lets others see when you have read their messages',
		icon: CheckCheck
	},
	{
		name: 'unread_mail',
		title: 'E-mail about unread messages',
		subtitle: 'One reminder, without their content',
		icon: Mail
	}
] as const

export function MessagesSection() {
	const { platform, profile } = useSession()
	const { open } = useAppNavigation()
	const { inform } = useDialogs()
	const options = useAppSelector(state => state.profile.current)
	const blocked = useAppSelector(selectBlocked).length
	const [permission, setPermission] = useState(() =>
		platform.notifier.permission()
	)

	const [changePermission] = useAction(async () => {
		if (permission === 'unasked')
			return setPermission(await platform.notifier.ask())
		await inform(
			'Your browser keeps this setting',
			'Press the icon to the left of the address, and change Notifications there.'
		)
		setPermission(platform.notifier.permission())
	})

	return (
		<Section title='Messages'>
			<Card>
				{OPTIONS.map(({ name, ...row }) => (
					<SwitchRow
						key={name}
						{...row}
						on={!!options?.[name]}
						disabled={!options}
						onChange={on =>
							profile
								.setOptions({ [name]: on })
								.catch(toast.error)
						}
					/>
				))}
				{permission !== 'unsupported' && (
					<SwitchRow
						title='Browser notifications'
						subtitle={
							permission === 'denied'
								? 'Blocked in this browser’s settings'
								: 'They show no names or text'
						}
						icon={Bell}
						on={permission === 'granted'}
						onChange={changePermission}
					/>
				)}
				<ListRow
					title='Blocked people'
					icon={Ban}
					value={blocked ? String(blocked) : 'None'}
					chevron
					onPress={() => open('BlockedPeople')}
				/>
			</Card>
		</Section>
	)
}
