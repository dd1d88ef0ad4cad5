import type { Terms } from '@waxfold/protocol'

import type { Version } from '@/libs/e2ee/document'
import type { Problem } from '@/store/documents/documents.slice'
import { formatDate, formatSize, plural } from '@/utils/format'

/** "3 pages · 720 KB" */
export const wordFile = ({ pages, blob }: Version) =>
	[pages && plural(pages, 'page'), formatSize(blob.size)]
		.filter(Boolean)
		.join(' · ')

export const wordUpload = (progress: number | undefined) =>
	progress === undefined
		? 'Waiting to upload'
		: `Uploading · ${Math.round(100 * progress)}%`

/** "View only · until 6 Feb" */
export const wordTerms = ({ permission, expires_at }: Terms) =>
	(permission === 'view' ? 'View only' : 'Can download') +
	(expires_at ? ` · until ${formatDate(expires_at)}` : '')

/** "“Lease”", or "3 documents" */
export const wordDocuments = (documents: { title: string }[]) =>
	documents.length === 1
		? `“${documents[0]?.title}”`
		: plural(documents.length, 'document')

export const PROBLEM_WORDS: Record<Problem, string> = {
	damaged: 'Damaged or altered',
	before_reset: 'Your new keys cannot open it',
	untrusted: 'The sender’s fingerprint changed'
}
