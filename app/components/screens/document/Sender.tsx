import Download from 'lucide-react-native/icons/download'
import Eye from 'lucide-react-native/icons/eye'

import { Avatar } from '@/components/ui/avatar/Avatar'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'

import type { DocumentView } from '@/store/documents/document-view'

import { wordTerms } from '../documents/document-words'

/** A holder sees the owner and their own access, never the other holders. */
export function Sender({
	document: { owner, access, canDownload }
}: {
	document: DocumentView
}) {
	return (
		owner && (
			<Section
				title='Shared by'
				note={`They can see when you open ${canDownload ? 'or download it.' : 'it. It cannot be exported, copied or printed.'}`}
			>
				<Card>
					<ListRow
						title={owner.display_name}
						subtitle={owner.email}
						leading={<Avatar name={owner.display_name} size={32} />}
					/>
					{access && (
						<ListRow
							title={wordTerms(access)}
							icon={canDownload ? Download : Eye}
						/>
					)}
				</Card>
			</Section>
		)
	)
}
