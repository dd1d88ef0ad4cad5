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

const project = platform => {
	const { transform } = require(`jest-expo/${platform}/jest-preset`)
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ['<rootDir>/test/phone'],
		transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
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
	testTimeout: 180_000
}
