import { type Route, useIsFocused } from '@react-navigation/native'
import { type PropsWithChildren, memo, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsWide } from '@/hooks/useIsWide'
import {
	DetailContext,
	HideTabsContext,
	ListTabContext
} from '@/navigation/navigation.context'
import type { TabData } from '@/navigation/navigation.interface'
import { ROUTES } from '@/navigation/routes.data'

import { cn } from '@/utils/cn'

import { Boundary } from '../Boundary'
import { Pane } from '../Pane'
import { BottomBar } from './BottomBar'

interface TabPanesProps {
	tab: TabData
	/** The screens stacked on the list, lowest first. */
	stacked: Route<string>[]
}

const TabList = memo(function TabList({ tab }: { tab: TabData }) {
	return (
		<ListTabContext value={tab.name}>
			<Boundary>
				<tab.List />
			</Boundary>
		</ListTabContext>
	)
})

/**
 * A tab's list with its stack beside it or, on a narrow screen, over it. Both
 * keep their place in the tree, so a resize loses no state.
 */
export function TabPanes({
	tab,
	stacked,
	children
}: PropsWithChildren<TabPanesProps>) {
	const isWide = useIsWide()
	const { bottom } = useSafeAreaInsets()
	const [tabsHidden, hideTabs] = useState(false)
	const showsTabs = !isWide && !tabsHidden
	const showsStack = isWide || stacked.length > 0
	const isSplit =
		isWide && !stacked.some(route => ROUTES[route.name]?.coversList)

	return (
		<Pane role='main' shown={useIsFocused()} className='flex-1 flex-row'>
			<Pane
				shown={isSplit || !showsStack}
				lendsFocus={stacked.length > 0}
				className={cn(
					'border-line',
					isWide
						? 'w-[35%] min-w-[300px] max-w-[360px] border-r'
						: 'flex-1'
				)}
				style={{ paddingBottom: showsTabs ? 0 : bottom }}
			>
				<View className='flex-1'>
					<DetailContext value={isWide ? stacked[0] : undefined}>
						<HideTabsContext value={hideTabs}>
							<TabList tab={tab} />
						</HideTabsContext>
					</DetailContext>
				</View>
				{showsTabs && <BottomBar current={tab.name} />}
			</Pane>
			<Pane
				shown={showsStack}
				className={isSplit ? 'flex-1' : 'absolute inset-0'}
				style={{ pointerEvents: showsStack ? 'auto' : 'none' }}
			>
				{children}
			</Pane>
		</Pane>
	)
}
