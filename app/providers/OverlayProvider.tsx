import {
	type PropsWithChildren,
	type ReactNode,
	createContext,
	useCallback,
	useRef,
	useState
} from 'react'
import { Platform } from 'react-native'

/** Shows a dialog or a sheet, and resolves to what it was closed with. */
type Present = <Result>(
	render: (close: (result?: Result) => void) => ReactNode
) => Promise<Result | undefined>

interface Visibility {
	visible: boolean
	onDismiss?: () => void
}

interface Layer extends Visibility {
	id: number
	content: ReactNode
}

export const PresentContext = createContext<Present | null>(null)
export const VisibilityContext = createContext<Visibility>({ visible: true })

/** Shows overlays one at a time, in the order in which they were asked for. */
export function OverlayProvider({ children }: PropsWithChildren) {
	const [[shown], setLayers] = useState<Layer[]>([])
	const lastId = useRef(0)

	const present: Present = useCallback(
		render =>
			new Promise(resolve => {
				const id = ++lastId.current
				const content = render(result => {
					const onDismiss = () => {
						setLayers(all => all.filter(layer => layer.id !== id))
						resolve(result)
					}
					if (Platform.OS !== 'ios') return onDismiss()
					// iOS presents no picker or dialog until this one has gone.
					setLayers(all =>
						all.map(layer =>
							layer.id === id
								? { ...layer, visible: false, onDismiss }
								: layer
						)
					)
				})
				setLayers(all => [...all, { id, content, visible: true }])
			}),
		[]
	)

	return (
		<PresentContext value={present}>
			{children}
			{shown && (
				<VisibilityContext key={shown.id} value={shown}>
					{shown.content}
				</VisibilityContext>
			)}
		</PresentContext>
	)
}
