import { Button, type ButtonProps } from '@/components/ui/button/Button'
import { useSignOut } from '@/hooks/useSignOut'

/** For signing out without the keys, when there is no telling what is unsent. */
export function SignOutButton(props: ButtonProps) {
	const [signOut, busy] = useSignOut(
		'Anything that it has not sent yet is lost.'
	)
	return <Button busy={busy} onPress={signOut} {...props} />
}
