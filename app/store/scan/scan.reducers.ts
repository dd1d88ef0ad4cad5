export const scanReducers = { saved: {}, live: {} }
