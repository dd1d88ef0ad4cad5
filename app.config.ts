import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

/** An organisation that publishes its own build sets an identifier that it owns. */
const ID = process.env.APP_ID ?? 'app.waxfold'
const MOST_SHARED_FILES = 20
const faceIDPermission =
	'Waxfold uses Face ID to unlock your documents and messages.'

/** The template and the libraries ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
	'ACCESS_WIFI_STATE',
	'READ_EXTERNAL_STORAGE',
	'READ_MEDIA_IMAGES',
	'SYSTEM_ALERT_WINDOW',
	'VIBRATE'
]

const config: ExpoConfig = {
	name: 'Waxfold',
	slug: 'waxfold',
	scheme: 'waxfold',
	version,
	icon: './app/assets/icon.png',
	userInterfaceStyle: 'automatic',
	updates: { enabled: false },
	ios: {
		bundleIdentifier: ID,
		supportsTablet: true,
		infoPlist: {
			NSLocalNetworkUsageDescription:
				'Waxfold connects to your server when it is on this network.'
		}
	},
	android: {
		package: ID,
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: './app/assets/adaptive-icon.png',
			backgroundColor: '#7e47eb'
		},
		blockedPermissions: UNUSED_PERMISSIONS.map(
			name => `android.permission.${name}`
		)
	},
	web: {
		bundler: 'metro',
		output: 'single',
		favicon: './app/assets/favicon.png'
	},
	plugins: [
		'react-native-quick-crypto',
		['expo-secure-store', { faceIDPermission }],
		['expo-local-authentication', { faceIDPermission }],
		[
			'expo-image-picker',
			{
				cameraPermission:
					'Waxfold uses the camera to scan paper into encrypted PDFs.',
				photosPermission:
					'Waxfold turns the photos that you choose into encrypted PDFs.',
				microphonePermission: false
			}
		],
		[
			'expo-sharing',
			{
				ios: {
					enabled: true,
					appGroupId: `group.${ID}`,
					activationRule: {
						supportsFileWithMaxCount: MOST_SHARED_FILES,
						supportsImageWithMaxCount: MOST_SHARED_FILES,
						supportsMovieWithMaxCount: MOST_SHARED_FILES
					}
				},
				android: {
					enabled: true,
					singleShareMimeTypes: ['*/*'],
					multipleShareMimeTypes: ['*/*']
				}
			}
		],
		[
			'expo-splash-screen',
			{
				image: './app/assets/splash.png',
				imageWidth: 96,
				backgroundColor: '#f2f1f9',
				dark: { backgroundColor: '#151221' }
			}
		],
		'./plugins/with-private-network',
		'./plugins/with-no-ios-backup'
	]
}

export default config
