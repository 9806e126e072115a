import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

// Feedback is optional: a rejection from a device without a haptic engine is ignored.

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(noop);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(noop);
}
