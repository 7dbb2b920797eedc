import { CANVAS_TOURS } from './canvasTours';
import { LIBRARY_TOURS } from './libraryTours';
import { SETTINGS_TOURS } from './settingsTours';

/**
 * A tour loads the app once and takes a TourDriver through a group of states.
 * The screenshots and the accessibility tests share them, so add a new screen here.
 */
export const TOURS = { ...LIBRARY_TOURS, ...CANVAS_TOURS, ...SETTINGS_TOURS };
