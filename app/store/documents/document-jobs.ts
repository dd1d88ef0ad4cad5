import type { Terms } from '@waxfold/protocol'

import type { Version } from '@/libs/e2ee/document'
import type { RevokeTarget } from '@/libs/e2ee/holders'
import type { ShareBody } from '@/schemas/share-body.schema'

import { outboxKind } from '../outbox/outbox.slice'

export interface Upload {
	document_id: string
	/** Used if the document does not exist yet. */
	title: string
	/** It gets its number when it is committed. */
	version: Omit<Version, 'number'>
	/** Whether the server has the blob, so that only the commit is left. */
	staged: boolean
	/** The server has lost this version. It is sent only once the user says so. */
	rescued?: boolean
}

export type Change =
	| { type: 'rename'; title: string }
	| { type: 'terms'; user_id: string; terms: Terms }
	| { type: 'revoke'; target: RevokeTarget }

export interface QueuedShare {
	thread_id: string
	body: ShareBody
	/** The client_ids of the revocations that the user knew of. Any other stops this share. */
	overrides: string[]
}

/** Deletes an own document or, with `user_id`, one holder's key. */
export interface Removal {
	document_id: string
	user_id?: string
}

export const uploadJob = outboxKind<Upload>('document.upload')

export const changeJob = outboxKind<{ document_ids: string[]; change: Change }>(
	'document.change'
)

export const shareJob = outboxKind<QueuedShare>('document.share')

export const removalJob = outboxKind<Removal>('document.remove')

export const markJob = outboxKind<{
	document_id: string
	version: number
	downloaded: boolean
}>('document.mark')
