import { memo } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import ReorderableList, {
	useReorderableDrag
} from 'react-native-reorderable-list'

import { useSession } from '@/hooks/useSession'

import { PageRow } from './PageRow'
import type { PageListProps, PageRowProps } from './page-list.interface'

const GUTTER = { paddingHorizontal: 16 }

const DraggableRow = memo(function DraggableRow(props: PageRowProps) {
	return <PageRow {...props} grip={{ onTouchStart: useReorderableDrag() }} />
})

export function PageList({ pages, target, header, footer }: PageListProps) {
	const { scan } = useSession()
	return (
		<GestureHandlerRootView>
			<ReorderableList
				data={pages}
				keyExtractor={page => page.id}
				renderItem={({ item, index }) => (
					<DraggableRow
						page={item}
						index={index}
						last={index === pages.length - 1}
						target={target}
					/>
				)}
				onReorder={({ from, to }) =>
					pages[from] && scan.move(pages[from].id, to)
				}
				ListHeaderComponent={header}
				ListFooterComponent={footer}
				contentContainerStyle={GUTTER}
				keyboardShouldPersistTaps='handled'
			/>
		</GestureHandlerRootView>
	)
}
