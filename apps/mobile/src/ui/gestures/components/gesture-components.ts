import type { GestureComponents } from '../types';
import { DraggableList } from './draggable-list';
import { ScrubDetector } from './scrub-detector';

/** One chunk on web, because Expo adds the modules that two chunks share to the first load. */
export const GESTURE_COMPONENTS: GestureComponents = { DraggableList, ScrubDetector };
