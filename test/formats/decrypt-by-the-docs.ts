// Written from docs/security.md alone. It must share no code with the app.
import {
	createDecipheriv,
	createHash,
	createPrivateKey,
	createPublicKey,
	pbkdf2Sync,
	privateDecrypt,
	verify
} from 'node:crypto'
import { readFileSync } from 'node:fs'

const SEALED_CHUNK = 262_144 + 16

const base64 = text => Buffer.from(text, 'base64')
const sha256 = (...parts) =>
	createHash('sha256').update(Buffer.concat(parts)).digest()

function check(holds, what) {
	if (!holds) throw new Error(`Wrong ${what}`)
}

function context(...rest) {
	const fields = ['waxfold', 1, ...rest].map(field => Buffer.from(`${field}`))
	return Buffer.concat([
		Buffer.of(fields.length),
		...fields.flatMap(field => [
			Buffer.of(field.length >> 8, field.length),
			field
		])
	])
}

function unseal(key, sealed, associated) {
	const gcm = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12))
	gcm.setAAD(associated).setAuthTag(sealed.subarray(-16))
	return Buffer.concat([gcm.update(sealed.subarray(12, -16)), gcm.final()])
}

const unwrap = ({ rsa_private_key }, wrapped, oaepLabel) =>
	privateDecrypt(
		{
			key: createPrivateKey({
				key: base64(rsa_private_key),
				format: 'der',
				type: 'pkcs8'
			}),
			oaepHash: 'sha256',
			oaepLabel
		},
		base64(wrapped)
	)

const fingerprintOf = ({ public_key, signing_key }) =>
	sha256(
		context('fingerprint'),
		base64(signing_key),
		createPublicKey(public_key).export({ format: 'der', type: 'spki' })
	)

function payloadOf(signer, signed, where) {
	const fingerprint = signed.subarray(0, 32)
	const payload = signed.subarray(96)
	const x = base64(signer.signing_key).toString('base64url')
	const key = { key: { kty: 'OKP', crv: 'Ed25519', x }, format: 'jwk' }
	const text = Buffer.concat([where, fingerprint, payload])
	check(fingerprint.equals(fingerprintOf(signer)), 'signer')
	check(verify(null, text, key, signed.subarray(32, 96)), 'signature')
	return payload
}

function openBlob({ key, iv, hash, size }, stored, ...where) {
	const chunks = []
	for (let at = 0; at < stored.length; at += SEALED_CHUNK) {
		const end = at + SEALED_CHUNK
		const nonce = base64(iv)
		nonce.writeInt32BE(nonce.readInt32BE(8) ^ chunks.length, 8)
		chunks.push(
			unseal(
				base64(key),
				Buffer.concat([nonce, stored.subarray(at, end)]),
				context(...where, end < stored.length ? 'more' : 'last')
			)
		)
	}
	const hashes = chunks.map(chunk => sha256(chunk))
	const plain = Buffer.concat(chunks)
	check(sha256(...hashes).toString('hex') === hash, 'hash')
	check(plain.length === size, 'size')
	return plain
}

async function openSecrets({ sql, email, passphrase }) {
	const address = email.trim().toLowerCase()
	const [user] = await sql('select * from users where email = $1', [address])
	const key = pbkdf2Sync(
		passphrase.normalize('NFKC'),
		base64(user.kdf_salt),
		user.kdf_iterations,
		32,
		'sha256'
	)
	const sealed = base64(user.wrapped_private_key)
	return JSON.parse(unseal(key, sealed, context('secrets', address)))
}

async function openPins({ sql }, { user_id, account_key }) {
	const [{ sealed, revision }] = await sql(
		'select * from pin_lists where user_id = $1',
		[user_id]
	)
	const where = context('pins', user_id, revision)
	const pins = JSON.parse(unseal(base64(account_key), base64(sealed), where))
	for (const pin of Object.values(pins))
		check(fingerprintOf(pin).toString('hex') === pin.fingerprint, 'pin')
	return pins
}

async function openVersion({ sql, blobFolder }, documentId, version) {
	const [row] = await sql('select * from document_versions where id = $1', [
		version.id
	])
	const open = (purpose, stored) =>
		openBlob(version[purpose], stored, purpose, documentId, version.id)
	const file = readFileSync(`${blobFolder}/${row.blob_key}`)
	check(sha256(file).toString('hex') === row.sha256, 'ciphertext')
	return {
		...version,
		blob: open('blob', file),
		thumbnail: version.thumbnail && open('thumbnail', base64(row.thumbnail))
	}
}

async function openDocument(source, secrets, pins, row) {
	const { user_id, account_key } = secrets
	const at = (purpose, ...ids) =>
		context(purpose, row.id, row.revision, ...ids)
	const byOwner = (signed, where) =>
		JSON.parse(payloadOf(pins[row.owner_id], signed, where))

	const key = unwrap(secrets, row.wrapped_key, at('document-key', user_id))
	const signed = unseal(key, base64(row.manifest), at('manifest'))
	const manifest = byOwner(signed, at('manifest'))
	const versions = await Promise.all(
		manifest.versions.map(version => openVersion(source, row.id, version))
	)
	if (row.owner_id !== user_id) {
		const grant = byOwner(base64(row.signed_grant), at('grant', user_id))
		return { ...manifest, versions, grant }
	}
	const sealed = base64(row.holder_list)
	const list = JSON.parse(unseal(base64(account_key), sealed, at('holders')))
	return { ...manifest, versions, ...list }
}

function openEpoch(secrets, pins, { thread_id, number, record }) {
	const at = purpose => context(purpose, thread_id, number)
	const signed = base64(record)
	const signer = Object.values(pins).find(
		pin => pin.fingerprint === signed.toString('hex', 0, 32)
	)
	const epoch = JSON.parse(payloadOf(signer, signed, at('epoch')))
	const me = epoch.members.find(member => member.id === secrets.user_id)
	const key = unwrap(secrets, me.wrapped_key, at('thread-key'))
	const name = unseal(key, base64(epoch.name), at('thread-name')).toString()
	return { ...epoch, name, key, hash: sha256(signed).toString('hex') }
}

function openMessage(pins, { thread_id, hash, key }, row) {
	const { number, sender_id, client_id, silent } = row
	const where = context(
		'message',
		...[thread_id, hash, sender_id, client_id, Number(silent)]
	)
	const sealed = Buffer.concat([base64(row.iv), base64(row.ciphertext)])
	const signed = unseal(key, sealed, where)
	const { seen, body } = JSON.parse(payloadOf(pins[sender_id], signed, where))
	check(seen < number, 'number')
	return { id: `${sender_id}/${client_id}`, number, body }
}

/**
 * Verifies and decrypts what the server holds for one user, trusting only the
 * current pinned keys. `source` is `{ email, passphrase, sql, blobFolder }`,
 * where `sql(text, values)` resolves to rows.
 */
export async function decryptAccount(source) {
	const { sql } = source
	const secrets = await openSecrets(source)
	const pins = await openPins(source, secrets)

	const documents = []
	for (const row of await sql(
		`select d.*, wrapped_key, signed_grant
		from documents d join document_keys on document_id = d.id
		where user_id = $1 and wrapped_key is not null`,
		[secrets.user_id]
	))
		documents.push(await openDocument(source, secrets, pins, row))

	const epochs = []
	for (const row of await sql(
		'select * from thread_epochs where $1 = any(member_ids) order by thread_id, number',
		[secrets.user_id]
	)) {
		const epoch = openEpoch(secrets, pins, row)
		const rows = await sql(
			`select * from messages
			where thread_id = $1 and key_epoch = $2 and ciphertext is not null
			order by number`,
			[row.thread_id, row.number]
		)
		const messages = rows.map(each => openMessage(pins, epoch, each))
		epochs.push({ ...epoch, messages })
	}
	return { pins, documents, epochs }
}
