import { install } from 'react-native-quick-crypto'

import type { CryptoProvider } from '@/libs/e2ee/crypto.service'

// The entry imports this module first: cuid2 settles for Math.random if it loads before the global exists.
install()

export const cryptoProvider: CryptoProvider = globalThis.crypto
