import { z } from 'zod'

import {
	emailSchema,
	idParamsSchema,
	personSchema,
	timeSchema
} from './fields.schema'
import type { Route } from './route'

export const contactRoutes = {
	findPerson: {
		method: 'POST',
		path: '/users/lookup',
		access: 'user',
		summary: 'Find an account by its exact e-mail address',
		body: z.object({ email: emailSchema }),
		reply: z.object({ person: personSchema.nullable() })
	},
	listContacts: {
		method: 'GET',
		path: '/contacts',
		access: 'user',
		summary: 'List contacts and blocked people',
		reply: z.object({
			contacts: z.array(
				z.object({
					person: personSchema,
					fingerprint_verified: z.boolean(),
					added_at: timeSchema
				})
			),
			blocked: z.array(personSchema)
		})
	},
	putContact: {
		method: 'PUT',
		path: '/contacts/:id',
		access: 'user',
		summary: 'Add a contact, or change its verified mark',
		params: idParamsSchema,
		body: z.object({ fingerprint_verified: z.boolean() })
	},
	removeContact: {
		method: 'DELETE',
		path: '/contacts/:id',
		access: 'user',
		summary: 'Remove a contact',
		params: idParamsSchema
	},
	block: {
		method: 'PUT',
		path: '/blocks/:id',
		access: 'user',
		summary: 'Block a person, who also stops being a contact',
		params: idParamsSchema
	},
	unblock: {
		method: 'DELETE',
		path: '/blocks/:id',
		access: 'user',
		summary: 'Lift a block',
		params: idParamsSchema
	},
	invite: {
		method: 'POST',
		path: '/invitations',
		access: 'user',
		summary:
			'Invite an address by mail. On joining, it becomes a contact and the inviter is told',
		body: z.object({ email: emailSchema })
	}
} as const satisfies Record<string, Route>
