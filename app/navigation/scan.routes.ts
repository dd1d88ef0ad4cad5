import type { RouteTable } from './navigation.interface'

export type ScanParams = {
	NewPdf: undefined
}

export const scanScreens: RouteTable<ScanParams> = {
	NewPdf: { path: 'documents/new', component: () => null }
}
