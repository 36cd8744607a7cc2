// One chunk for both screens, so that what they share stays out of the start-up script.
export { ReaderScreen } from './ReaderScreen';
export { SutraListScreen } from './SutraListScreen';
