export { combinePdfs } from './pdf'
