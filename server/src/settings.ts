import { z } from 'zod'

const DOMAIN_LIST = /^@?[\w-]+(\.[\w-]+)+([\s,]+@?[\w-]+(\.[\w-]+)+)*,?$/

const address = (protocol: RegExp, example: string) =>
	z.url({ protocol, error: `expected an address like ${example}` })
const positive = z.coerce.number().positive()
const whole = positive.int()

const signupSchema = z
	.string()
	.toLowerCase()
	.refine(
		text => text === 'open' || text === 'invite' || DOMAIN_LIST.test(text),
		'expected open, invite, or domains like example.org,example.net'
	)
	.transform(text =>
		text === 'open' || text === 'invite'
			? ({ mode: text } as const)
			: ({ mode: 'domains', domains: text.split(/[\s,@]+/) } as const)
	)

const proxySchema = z.union([
	z.enum(['loopback', 'linklocal', 'uniquelocal']),
	z.ipv4(),
	z.ipv6(),
	z.cidrv4(),
	z.cidrv6()
])

const proxiesSchema = z.union(
	[
		z.stringbool(),
		z
			.string()
			.transform(text => text.split(/[\s,]+/))
			.pipe(z.array(proxySchema))
	],
	'expected true, or addresses like loopback,10.0.0.0/8'
)

const settingsSchema = z.object({
	DATABASE_URL: z
		.string()
		.regex(
			/^postgres(ql)?:\/\//,
			'expected an address like postgres://user:password@host/waxfold'
		),
	TOKEN_SECRET: z.string().min(32, 'expected 32 or more random characters'),
	PUBLIC_URL: address(/^https?$/, 'https://vault.example.org')
		.transform(text => new URL(text))
		.refine(url => url.pathname === '/', 'expected an address with no path')
		.transform(url => url.origin),
	SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
	MAIL_FROM: z.string().includes('@', 'expected an e-mail address'),

	HOST: z.string().default('127.0.0.1'),
	PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
	TRUST_PROXY: proxiesSchema.default(false),
	SIGNUP: signupSchema.prefault('open'),
	LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),

	BLOB_DIR: z.string().default('data/blobs'),
	S3_BUCKET: z.string().optional(),
	S3_ENDPOINT: address(/^https?$/, 'https://s3.example.org').optional(),
	S3_REGION: z.string().default('us-east-1'),
	S3_ACCESS_KEY_ID: z.string().optional(),
	S3_SECRET_ACCESS_KEY: z.string().optional(),

	QUOTA_MB: positive.optional(),
	RATE_LIMIT_FACTOR: positive.default(1),
	DATABASE_CONNECTIONS: whole.min(2).default(10),
	ACCESS_TOKEN_SECONDS: whole.max(86_400).default(900),
	UNREAD_MAIL_SECONDS: z.coerce.number().nonnegative().default(900),
	SWEEP_SECONDS: positive.max(86_400).default(60),
	DRAIN_SECONDS: positive.max(3600).default(25)
})

export type Settings = z.infer<typeof settingsSchema>

const S3_NEEDS = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']

/** Throws one error that names every missing or wrong setting. */
export function readSettings(
	environment: Record<string, string | undefined>
): Settings {
	const given = Object.fromEntries(
		Object.keys(settingsSchema.shape).map(name => [
			name,
			environment[name]?.trim() || undefined
		])
	)
	const { data, error } = settingsSchema.safeParse(given)
	const faults = (error?.issues ?? []).map(({ path, message }) => {
		const name = String(path[0])
		return given[name] ? `${name}: ${message}` : `${name} is not set`
	})
	if (given.S3_ENDPOINT || S3_NEEDS.some(name => given[name]))
		for (const name of S3_NEEDS)
			if (!given[name]) faults.push(`${name} is not set, and S3 needs it`)
	if (!data || faults.length)
		throw new Error(['Check these settings:', ...faults].join('\n  '))
	return data
}
