// The three screens load as one, so that what they share stays out of the first load.
export { NewPdf } from './NewPdf'
export { CropPage } from './crop/CropPage'
export { Webcam } from './webcam/Webcam'
