import { configure } from '@testing-library/react-native'

import 'react-native-gesture-handler/jestSetup'

// On a cold cache, a lazy screen is compiled while a test waits for it.
configure({ asyncUtilTimeout: 120_000 })

// Each library's own stand-in for its native half.
jest.mock('react-native-quick-crypto', () =>
	jest.requireActual('react-native-quick-crypto/jest')
)
jest.mock('react-native-keyboard-controller', () =>
	jest.requireActual('react-native-keyboard-controller/jest')
)
jest.mock('react-native-worklets', () =>
	jest.requireActual('react-native-worklets/lib/module/mock')
)
jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default
)

// FlashList's own set-up file names an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const box = height => () => ({ x: 0, y: 0, width: 390, height })
	return {
		...jest.requireActual(
			'@shopify/flash-list/dist/recyclerview/utils/measureLayout'
		),
		measureParentSize: box(800),
		measureFirstChildLayout: box(800),
		measureItemLayout: box(60)
	}
})

jest.mock('react-native-webview', () => {
	const { Component, createElement: element } = jest.requireActual('react')
	class WebView extends Component {
		postMessage = jest.fn()
		render = () => element('WebView', this.props)
	}
	return { WebView }
})

jest.mock('react-native-quick-base64', () => ({
	fromByteArray: bytes => Buffer.from(bytes).toString('base64')
}))

// The app waits for `onDismiss` on iOS, and React Native's stand-in never calls it.
jest.mock('react-native/Libraries/Modal/Modal', () => {
	const { useEffect } = jest.requireActual('react')
	function Modal({ visible, onDismiss, children }) {
		useEffect(() => void (visible || onDismiss?.()), [visible, onDismiss])
		return visible ? children : null
	}
	return { __esModule: true, default: Modal }
})

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
