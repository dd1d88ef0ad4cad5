import { answerDraftsSlice } from './answer-drafts.slice'
import {
	documentsSlice,
	fileUseSlice,
	shareClockSlice
} from './documents.slice'
import { tasksSlice } from './tasks.slice'

export const documentReducers = {
	saved: {
		documents: documentsSlice.reducer,
		fileUse: fileUseSlice.reducer,
		answerDrafts: answerDraftsSlice.reducer
	},
	live: { shareClock: shareClockSlice.reducer, tasks: tasksSlice.reducer }
}
