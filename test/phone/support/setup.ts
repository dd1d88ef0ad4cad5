import { configure } from '@testing-library/react-native'

configure({ asyncUtilTimeout: 60_000 })

jest.mock('react-native-quick-crypto', () => ({ install() {} }))
