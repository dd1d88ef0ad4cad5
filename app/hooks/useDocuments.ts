import { shallowEqual } from 'react-redux'

import { selectDocument } from '@/store/documents/documents.selectors'

import { useAppSelector } from './useAppSelector'

/** Those of these documents that the user still holds, each once. */
export const useDocuments = (ids: string[]) =>
	useAppSelector(
		state =>
			[...new Set(ids)].flatMap(id => selectDocument(state, id) ?? []),
		shallowEqual
	)
