import { LOOKS, playTours } from '../screenshots/tours'
import { expectAccessible } from './support/steps'

// Colours do not depend on the width, so two of the four looks cover each theme and each layout.
playTours('axe finds nothing', LOOKS.slice(1, 3), expectAccessible)
