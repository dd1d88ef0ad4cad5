export type Point = [x: number, y: number]

/** A PDF's pages or an image, laid out on the stage. */
export interface Surface {
	pages: number
	page(): number
	/** 1 fits the stage. What is under `origin` stays there. */
	zoomTo(zoom: number, origin?: Point): void
}

/** The scrolling area, and the one element inside it. */
export const stage = document.getElementById('stage') as HTMLDivElement
export const sheet = stage.firstElementChild as HTMLDivElement

/** The stage without the sheet's padding. */
export function room() {
	const { paddingLeft, paddingTop, paddingBottom } = getComputedStyle(sheet)
	return {
		width: stage.clientWidth - 2 * parseFloat(paddingLeft),
		height:
			stage.clientHeight -
			parseFloat(paddingTop) -
			parseFloat(paddingBottom)
	}
}
