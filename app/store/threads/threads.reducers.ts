export const threadReducers = { saved: {}, live: {} }
