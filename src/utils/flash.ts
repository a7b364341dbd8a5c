import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

export function flash(message: string, type: 'success' | 'danger' = 'success'): void {
  showMessage({ message, type, duration: type === 'danger' ? 6_000 : 2_500 });
  AccessibilityInfo.announceForAccessibility(message);
}
