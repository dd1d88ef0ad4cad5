import type { StoredDocument } from '@waxfold/protocol'

import { toBase64, toJsonBytes } from '@/libs/bytes'
import type { CryptoService } from '@/libs/e2ee/crypto.service'
import { openGrant, openHolderList, openManifest } from '@/libs/e2ee/document'
import { continues } from '@/libs/e2ee/holders'
import { publicIdentity } from '@/libs/e2ee/public-identity'
import {
	type DocumentEntry,
	goneEntry
} from '@/store/documents/documents.slice'

import type { Pins } from '../contacts/pins.service'
import type { Core } from '../session/core.service'

export const stampOf = async (
	crypto: CryptoService,
	{
		revision,
		manifest,
		holder_list,
		key
	}: Pick<StoredDocument, 'revision' | 'manifest' | 'holder_list' | 'key'>
) =>
	toBase64(
		await crypto.sha256(
			toJsonBytes([
				revision,
				manifest,
				holder_list,
				key?.wrapped_key,
				key?.grant
			])
		)
	)

/** Verifies what the server holds of one document. */
export async function readEntry(
	{ crypto, identity, me }: Core,
	pins: Pins,
	stored: StoredDocument,
	known = goneEntry(stored.id)
): Promise<DocumentEntry> {
	const { key, revision, rows, updated_at } = stored
	const owner = stored.owner ?? me
	const { id, email, display_name } = owner
	if (known.owner && known.owner.id !== id)
		return known.state === 'gone' ? known : { ...known, state: 'damaged' }

	const own = id === me.id
	const entry = {
		...known,
		own,
		owner: { id, email, display_name },
		rows,
		updated_at
	}
	const stamp = await stampOf(crypto, stored)
	if (stamp === known.stamp) return { ...entry, state: 'ok' }
	if (key?.wrapped_for !== me.signing_key)
		return { ...entry, state: known.manifest ? 'damaged' : 'before_reset' }

	async function open(held: NonNullable<typeof key>): Promise<DocumentEntry> {
		const signer = own ? identity : await publicIdentity(crypto, owner)
		const trust = pins.trustOf({
			id,
			email,
			fingerprint: signer.fingerprint
		})
		if (!own && trust !== 'accepted' && trust !== 'earlier')
			return { ...entry, state: 'untrusted' }
		const [manifest, list, shares] = await Promise.all([
			openManifest(crypto, identity, signer, stored, held),
			own ? openHolderList(crypto, identity, stored) : null,
			own ? [] : openGrant(crypto, identity, signer, stored, held)
		])
		return {
			...entry,
			state: 'ok',
			revision,
			stamp,
			manifest,
			list,
			shares
		}
	}

	return open(key).catch(() => ({ ...entry, state: 'damaged' }))
}

/** Whether the server's record is older than one that this device has seen, or a fork of it. */
export function isBehind(
	stored: StoredDocument,
	entry: DocumentEntry,
	known?: DocumentEntry
) {
	if (!known || known.owner?.id !== (stored.owner ?? entry.owner)?.id)
		return false
	if (known.state === 'gone')
		return known.own || stored.revision <= known.revision
	if (stored.revision < known.revision) return true
	if (entry.revision === known.revision) return entry.stamp !== known.stamp
	return Boolean(
		entry.list && known.list && !continues(entry.list, known.list)
	)
}
