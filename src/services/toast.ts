import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHOWN_MS = { success: 2500, error: 7000 } as const;

export function showToast(type: keyof typeof SHOWN_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: SHOWN_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}
