/** Adds a listener, and returns the function that removes it. */
export type Subscribe<T = void> = (listener: (value: T) => void) => () => void
