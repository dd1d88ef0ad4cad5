import type { CryptoProvider } from '@/libs/e2ee/crypto.service'

export const cryptoProvider: CryptoProvider = window.crypto
