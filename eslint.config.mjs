import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

const SOURCE = [
	'App.tsx',
	'index.ts',
	'{app,viewer}/**/*.{ts,tsx}',
	'{protocol,server}/src/**/*.ts'
]
const TESTS = ['**/*.test.{ts,tsx}']

const STAND_INS = {
	regex: '(^|/)(dev|test|bench)/',
	message: 'The product imports nothing from dev/, test/ or bench/.'
}
const above = (...folders) => ({
	regex: `^(@/|(\\.\\./)+)(${folders.join('|')})/`,
	message: 'Imports point down: screen, service, store, libs.'
})
const UI = ['components', 'hooks', 'navigation', 'providers']
const NO_REACT = {
	regex: '^(react|react-native|react-redux|axios|expo(-.*)?)$',
	message: 'libs/ is plain TypeScript.'
}
const forbid = (files, ...patterns) => ({
	files,
	ignores: TESTS,
	rules: {
		'no-restricted-imports': [
			'error',
			{ patterns: [STAND_INS, ...patterns] }
		]
	}
})

export default defineConfig(
	globalIgnores([
		'dist',
		'.expo',
		'.dev',
		'android',
		'ios',
		'test-results',
		'**/*.generated.*'
	]),
	expo,
	{
		// TypeScript checks these, and they parse every dependency to do it.
		rules: {
			'import/default': 'off',
			'import/export': 'off',
			'import/named': 'off',
			'import/namespace': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
			'import/no-unresolved': 'off'
		}
	},
	{
		files: SOURCE,
		ignores: TESTS,
		languageOptions: {
			parser: typescript.parser,
			parserOptions: { projectService: true }
		},
		rules: {
			'@typescript-eslint/no-explicit-any': 'error',
			'@typescript-eslint/no-floating-promises': 'error',
			'@typescript-eslint/await-thenable': 'error'
		}
	},
	forbid(SOURCE),
	forbid(['app/services/**'], above(...UI)),
	forbid(
		['app/{store,platform,utils,schemas,config}/**'],
		above(...UI, 'services')
	),
	forbid(
		['app/libs/**'],
		above(...UI, 'services', 'store', 'platform'),
		NO_REACT
	)
)
