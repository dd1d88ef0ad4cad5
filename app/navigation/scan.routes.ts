import type { PdfTarget } from '@/services/scan/draft-key'

import { lazyScreen } from './lazy-screen'
import type { RouteTable } from './navigation.interface'

export type ScanParams = {
	NewPdf: PdfTarget | undefined
	CropPage: PdfTarget & { page: string }
	Webcam: (PdfTarget & { replaces?: string }) | undefined
}

const screens = () => import('@/components/screens/new-pdf')

export const scanScreens: RouteTable<ScanParams> = {
	NewPdf: {
		path: 'documents/new',
		component: lazyScreen(async () => (await screens()).NewPdf)
	},
	CropPage: {
		path: 'documents/new/crop/:page',
		component: lazyScreen(async () => (await screens()).CropPage),
		coversList: true,
		noSwipeBack: true
	},
	Webcam: {
		path: 'documents/new/camera',
		component: lazyScreen(async () => (await screens()).Webcam),
		coversList: true
	}
}
