import { type PropsWithChildren, useMemo, useState } from 'react'
import { Animated, PanResponder, Platform, View } from 'react-native'

import { hasMouse } from '../pointer'

const START = 16
const REACH = 64

/** Drags its children to the left, clear of the system's swipe back. */
export function SwipeToReply({
	onReply,
	children
}: PropsWithChildren<{ onReply?: () => void }>) {
	const [shift] = useState(() => new Animated.Value(0))
	const { panHandlers } = useMemo(() => {
		const settle = () =>
			Animated.spring(shift, {
				toValue: 0,
				bounciness: 0,
				useNativeDriver: Platform.OS !== 'web'
			}).start()
		return PanResponder.create({
			onMoveShouldSetPanResponder: (_, { dx, dy }) =>
				!!onReply && !hasMouse && dx < -START && Math.abs(dy) < START,
			onPanResponderMove: (_, { dx }) =>
				shift.setValue(Math.max(-REACH, Math.min(0, dx))),
			onPanResponderTerminate: settle,
			onPanResponderRelease(_, { dx }) {
				if (dx <= -REACH) onReply?.()
				settle()
			}
		})
	}, [onReply, shift])

	return (
		<View className='web:touch-pan-y web:touch-pinch-zoom' {...panHandlers}>
			<Animated.View style={{ transform: [{ translateX: shift }] }}>
				{children}
			</Animated.View>
		</View>
	)
}
