import type { NavigationAction } from '@react-navigation/native';

/** True for a back button and for the swipe-back gesture. */
export function isBackAction({ type }: NavigationAction): boolean {
  return type === 'GO_BACK' || type === 'POP';
}
