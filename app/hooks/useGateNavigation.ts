import { type NavigationProp, useNavigation } from '@react-navigation/native'

import type { GateScreenName } from '@/navigation/gate.routes'

export const useGateNavigation = () =>
	useNavigation<NavigationProp<Record<GateScreenName, undefined>>>()
