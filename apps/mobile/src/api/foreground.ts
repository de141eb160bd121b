import { AppState } from 'react-native';

/**
 * Calls `listener` on each return from the background, and returns a function that removes it. On
 * iOS a system prompt only makes the app `inactive`, which suspends nothing.
 */
export function addForegroundListener(listener: () => void): () => void {
  let wasInBackground = AppState.currentState === 'background';

  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state !== 'active' || !wasInBackground) return;

    wasInBackground = false;
    listener();
  });
  return () => subscription.remove();
}
