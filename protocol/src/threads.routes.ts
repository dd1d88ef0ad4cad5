import type { Route } from './route'

export const threadRoutes = {} as const satisfies Record<string, Route>
