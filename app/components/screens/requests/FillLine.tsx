import CircleMinus from 'lucide-react-native/icons/circle-minus'
import X from 'lucide-react-native/icons/x'

import { Icon } from '@/components/ui/icon/Icon'
import { ListRow } from '@/components/ui/list/ListRow'
import { useDocuments } from '@/hooks/useDocuments'
import { useMenu } from '@/hooks/useMenu'

import type { RequestLine } from '@/store/documents/requests.selectors'

import { useDocumentSources } from '../share/useDocumentSources'
import { stateOf } from './Checklist'

interface FillLineProps {
	line: RequestLine
	purpose: string
	/** What will be sent for this line. No documents means not applicable. */
	chosen: string[] | undefined
	onChange: (chosen: string[] | undefined) => void
}

export function FillLine({ line, purpose, chosen, onChange }: FillLineProps) {
	const openMenu = useMenu()
	const sources = useDocumentSources()
	const { name } = line
	const documentIds = chosen ?? line.documentIds
	const titles = useDocuments(documentIds ?? []).map(({ title }) => title)
	const { icon, tone, words } = stateOf({ name, documentIds })

	const items = [
		...sources({
			purpose,
			title: name,
			onChosen: ids => onChange([...new Set([...(chosen ?? []), ...ids])])
		}),
		!line.documentIds && {
			label: 'Not applicable',
			icon: CircleMinus,
			onPress: () => onChange([])
		},
		chosen && {
			label: 'Clear',
			icon: X,
			onPress: () => onChange(undefined)
		}
	]

	return (
		<ListRow
			title={name}
			subtitle={
				documentIds
					? [
							chosen ? 'Ready to send' : 'Sent',
							...(documentIds.length ? titles : [words])
						].join(' · ')
					: 'Choose, scan or import'
			}
			leading={<Icon icon={icon} tone={tone} size={22} />}
			wrap
			chevron
			onPress={event => openMenu({ title: name, items }, event)}
		/>
	)
}
