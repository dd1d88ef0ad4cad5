import { scanStatusSlice } from './scan-status.slice'
import { scanSlice } from './scan.slice'

export const scanReducers = {
	saved: { scan: scanSlice.reducer },
	live: { scanStatus: scanStatusSlice.reducer }
}
