export const documentReducers = { saved: {}, live: {} }
