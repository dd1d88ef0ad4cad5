import type { DocumentServices } from '../documents/documents.module'
import type { Core } from '../session/core.service'

export const createScanServices = (..._needs: [Core, DocumentServices]) => ({})
