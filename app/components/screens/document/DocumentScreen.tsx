import { useState } from 'react'

import { Screen } from '@/components/layout/Screen'
import { useAppSelector } from '@/hooks/useAppSelector'
import type { ScreenProps } from '@/navigation/navigation.interface'

import { selectDocument } from '@/store/documents/documents.selectors'

import { MissingDocument } from './MissingDocument'
import { OpenDocument } from './OpenDocument'

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
	const { id } = route.params
	const document = useAppSelector(state => selectDocument(state, id))
	const [wasOwn] = useState(document?.own === true)
	return (
		<Screen>
			{document ? (
				<OpenDocument document={document} />
			) : (
				<MissingDocument id={id} wasOwn={wasOwn} />
			)}
		</Screen>
	)
}
