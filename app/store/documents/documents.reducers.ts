import {
	documentsSlice,
	fileUseSlice,
	shareClockSlice
} from './documents.slice'
import { tasksSlice } from './tasks.slice'

export const documentReducers = {
	saved: { documents: documentsSlice.reducer, fileUse: fileUseSlice.reducer },
	live: { shareClock: shareClockSlice.reducer, tasks: tasksSlice.reducer }
}
