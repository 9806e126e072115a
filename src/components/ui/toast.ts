import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Action } from './Button';

export interface ToastContent {
  message: string;
  isError: boolean;
  action?: Action;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export function showToast(message: string, action?: Action): void {
  presentToast({ message, action, isError: false });
}

export function showErrorToast(message: string, action?: Action): void {
  presentToast({ message, action, isError: true });
}

export function hideToast(): void {
  Toast.hide();
}

function presentToast(content: ToastContent): void {
  const visibilityTime = content.action || content.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'message', props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility(content.message);
}
