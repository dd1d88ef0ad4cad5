/** These ship only ES modules, or pick them under React Native. */
const TRANSFORMED = [
	'(jest-)?expo',
	'@expo',
	'@noble',
	'@paralleldrive',
	'@react-native',
	'@react-navigation',
	'@reduxjs',
	'@scure',
	'@shopify',
	'image-dimensions',
	'immer',
	'lucide-react-native',
	'p-limit',
	'react-native',
	'react-redux',
	'standard-navigation',
	'uuid',
	'yocto-queue'
]

const SOURCE = '\\.[jt]sx?$'

const project = platform => {
	const { transform } = require(`jest-expo/${platform}/jest-preset`)
	const [babel, options] = transform[SOURCE]
	// Jest runs CommonJS, where a lazy screen's `import()` has to become a `require`.
	const compile = [
		babel,
		{ ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }
	]
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ['<rootDir>/test/phone'],
		transform: { [SOURCE]: compile, '\\.mjs$': compile },
		transformIgnorePatterns: [
			`/node_modules/(?!${TRANSFORMED.join('|')})`,
			// Babel cannot transform its own plugins while it loads them.
			'/node_modules/(@react-native/|react-native-[^/]+/(dist/)?)(babel|plugin)'
		],
		moduleNameMapper: {
			'\\.(css|html)$': '<rootDir>/test/phone/support/asset.ts',
			'^@/(.*)$': '<rootDir>/app/$1'
		},
		setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts']
	}
}

module.exports = {
	projects: ['ios', 'android'].map(project),
	testTimeout: 400_000
}
