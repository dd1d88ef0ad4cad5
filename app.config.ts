import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
	name: 'Waxfold',
	slug: 'waxfold',
	scheme: 'waxfold',
	userInterfaceStyle: 'automatic',
	web: { bundler: 'metro', output: 'single' }
}

export default config
