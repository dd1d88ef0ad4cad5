import { type SpawnOptions, spawn } from 'node:child_process'
import { join } from 'node:path'

export const ROOT = join(__dirname, '..')

/** Expo's command line, which needs no account and reports to nobody. */
export const spawnExpo = (args: string[], stdio: SpawnOptions['stdio']) =>
	spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
		cwd: ROOT,
		stdio,
		env: {
			...process.env,
			EXPO_OFFLINE: '1',
			EXPO_NO_TELEMETRY: '1',
			EXPO_UNSTABLE_HEADLESS: '1'
		}
	})
