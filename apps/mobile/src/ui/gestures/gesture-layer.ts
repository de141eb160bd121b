import { GESTURE_COMPONENTS } from './components/gesture-components';
import type { GestureComponents } from './types';

// It wraps the whole app, because on Android a scroll view outside it can interrupt a gesture.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** Returns null only on web, until the components have loaded. */
export function useGestureComponents(): GestureComponents | null {
  return GESTURE_COMPONENTS;
}
