import { sql } from 'drizzle-orm'
import { customType } from 'drizzle-orm/pg-core'

/** A moment, read and written as the ISO text that the protocol carries. */
export const time = customType<{ data: string; driverData: string }>({
	dataType: () => 'timestamp (3) with time zone',
	fromDriver: text => new Date(text).toISOString()
})

/** The database's clock, which all servers share. */
export const now = sql<string>`now()`

export const secondsFromNow = (seconds: number) =>
	sql<string>`now() + make_interval(secs => ${seconds})`

export const timeOfInsert = () => time().notNull().default(now)
