import { UserError } from '@/utils/user-error'

/** Its message says where to allow the camera. */
export class CameraDenied extends UserError {
	constructor(advice: string) {
		super(
			`Waxfold uses the camera only to photograph your pages. ${advice}`
		)
	}
}
