import { SafeAreaProvider } from 'react-native-safe-area-context'

import { AppFrame } from '@/components/layout/AppFrame'
import { KeyboardProvider } from '@/components/layout/keyboard/Keyboard'
import { ThumbnailRenderer } from '@/components/ui/file-viewer/ThumbnailRenderer'
import { Navigation } from '@/navigation/Navigation'
import { ServicesProvider } from '@/providers/ServicesProvider'
import { ThemeProvider } from '@/providers/ThemeProvider'

import type { Services } from '@/services/services'

import './global.css'
import '@/assets/browser.css'

export function App({ services }: { services: Services }) {
	return (
		<ServicesProvider services={services}>
			<ThemeProvider>
				<SafeAreaProvider>
					<KeyboardProvider>
						<AppFrame>
							<Navigation />
						</AppFrame>
						<ThumbnailRenderer />
					</KeyboardProvider>
				</SafeAreaProvider>
			</ThemeProvider>
		</ServicesProvider>
	)
}
