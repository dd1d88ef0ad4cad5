import { fireEvent, screen } from '@testing-library/react-native'

import { selectDraftPages } from '@/store/scan/scan.selectors'

import { photoOf } from '../../support/memory-imaging'
import { launch, people, press, sees } from '../support/phone'

/** It shows the 3:4 photo at 300 × 400 points. */
const STAGE = { x: 0, y: 0, width: 344, height: 444 }

const touchAt = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } })

test('a page that was not found is cropped by finger and by screen reader', async () => {
	const [, ann] = await people('Ann')
	await launch(ann)
	ann.platform.imaging.hands.verdict = 'unsure'
	ann.platform.imaging.hands.toPick.push(photoOf('one'))
	await press('New PDF')
	await press('Photos')
	await press('Check the crop')
	await sees('Page 1 of 1')
	fireEvent(screen.getByLabelText('Loading'), 'layout', {
		nativeEvent: { layout: STAGE }
	})

	const corner = await screen.findByRole('button', {
		name: 'Top left corner'
	})
	fireEvent(corner, 'responderGrant', touchAt(20, 100))
	fireEvent(corner, 'responderMove', touchAt(95, 100))
	expect(screen.getByLabelText('Magnifier')).toBeOnTheScreen()
	fireEvent(corner, 'responderRelease')
	fireEvent(
		screen.getByRole('button', { name: 'Bottom right corner' }),
		'accessibilityAction',
		{
			nativeEvent: { actionName: 'ArrowUp' }
		}
	)
	await press('Grey', 'radio')
	await screen.findByLabelText('Preview')
	await press('Done')

	await screen.findByRole('button', { name: 'Crop' })
	expect(selectDraftPages(ann.state, 'new')[0].scan.edit).toMatchObject({
		filter: 'grey',
		corners: [
			{ x: 0.25, y: 0 },
			{ x: 1, y: 0 },
			{ x: 1, y: 0.96 },
			{ x: 0, y: 1 }
		]
	})
})
