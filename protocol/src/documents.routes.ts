import type { Route } from './route'

export const documentRoutes = {} as const satisfies Record<string, Route>
