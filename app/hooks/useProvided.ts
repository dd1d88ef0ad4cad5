import { type Context, use } from 'react'

export function useProvided<T>(context: Context<T>) {
	const value = use(context)
	if (!value) throw new Error('This component is outside its provider')
	return value
}
