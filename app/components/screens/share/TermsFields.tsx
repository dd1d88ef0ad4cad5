import type { Terms } from '@waxfold/protocol'

import { Banner } from '@/components/ui/banner/Banner'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { Segmented } from '@/components/ui/segmented/Segmented'

import { hasPreview } from '@/libs/file-type'
import type { DocumentView } from '@/store/documents/document-view'
import { formatDayAndTime } from '@/utils/format'

import { wordDocuments } from '../documents/document-words'
import { useEndMenu } from './useEndMenu'

const PERMISSIONS = [
	{ value: 'view', label: 'View' },
	{ value: 'download', label: 'Download' }
] as const

interface TermsFieldsProps {
	documents: DocumentView[]
	terms: Terms
	onChange: (terms: Terms) => void
}

export function TermsFields({ documents, terms, onChange }: TermsFieldsProps) {
	const chooseEnd = useEndMenu()
	const unviewable = documents.filter(
		({ current }) => current && !hasPreview(current.type)
	)

	return (
		<Section title='They can'>
			<Segmented
				label='They can'
				options={PERMISSIONS}
				value={terms.permission}
				onChange={permission => onChange({ ...terms, permission })}
			/>
			{terms.permission === 'view' && unviewable.length > 0 && (
				<Banner
					tone='seal'
					message={`There is no preview of ${wordDocuments(unviewable)}, so View shows only the title. Choose Download to let them read the file.`}
				/>
			)}
			<Card>
				<ListRow
					title='Access ends'
					value={
						terms.expires_at
							? formatDayAndTime(terms.expires_at)
							: 'Never'
					}
					chevron
					onPress={event =>
						chooseEnd(
							terms.expires_at,
							expires_at => onChange({ ...terms, expires_at }),
							event
						)
					}
				/>
			</Card>
		</Section>
	)
}
