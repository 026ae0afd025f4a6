import {AppState} from 'react-native';

/**
 * Calls `listener(inForeground)` as the app leaves the screen and returns; gives back the function
 * that stops it. iOS's "inactive" (a permission prompt, the app switcher) is neither.
 */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
  return () => subscription.remove();
}
