import {
	type PublicKeys,
	encodeContext,
	epochRecordSchema
} from '@waxfold/protocol'
import { createHash, verify } from 'node:crypto'

import { Refusal } from '../../refusal'

const FINGERPRINT_END = 32
const SIGNATURE_END = FINGERPRINT_END + 64

const bytesOf = (base64: string) => Buffer.from(base64, 'base64')
const sha256 = (...parts: Uint8Array[]) =>
	createHash('sha256').update(Buffer.concat(parts)).digest()

const fingerprintOf = ({ public_key, signing_key }: PublicKeys) =>
	sha256(
		encodeContext(['fingerprint']),
		bytesOf(signing_key),
		bytesOf(public_key.replace(/-----[A-Z ]+-----/g, ''))
	)

export const invalidRecord = (fault: string) =>
	new Refusal('invalid', `record: ${fault}`)

function parseRecord(payload: Uint8Array) {
	try {
		return epochRecordSchema.parse(
			JSON.parse(new TextDecoder().decode(payload))
		)
	} catch {
		throw invalidRecord('it is not a signed epoch record')
	}
}

/** Refuses what no app would open, since storing it would stop the thread for all of its members. */
export function readSignedEpoch(stored: string) {
	const signed = bytesOf(stored)
	const payload = signed.subarray(SIGNATURE_END)
	const record = parseRecord(payload)
	const signer = record.members.find(({ id }) => id === record.signer_id)
	const fingerprint = signed.subarray(0, FINGERPRINT_END)
	const x = bytesOf(signer?.signing_key ?? '').toString('base64url')
	const isGenuine =
		signer &&
		signed.toString('base64') === stored &&
		fingerprint.equals(fingerprintOf(signer)) &&
		bytesOf(signer.signing_key).length === 32 &&
		verify(
			null,
			Buffer.concat([
				encodeContext(['epoch', record.thread_id, record.number]),
				fingerprint,
				payload
			]),
			{ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } },
			signed.subarray(FINGERPRINT_END, SIGNATURE_END)
		)
	if (!isGenuine) throw invalidRecord('its signature is wrong')
	return { ...record, hash: sha256(signed).toString('hex'), record: stored }
}

export type SignedEpoch = ReturnType<typeof readSignedEpoch>
