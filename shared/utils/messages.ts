import { AccessibilityInfo } from 'react-native';
import { showMessage as showFlashMessage, type MessageOptions } from 'react-native-flash-message';

interface MessageAction {
  label: string;
  onPress: () => void;
}

export interface AppMessage extends MessageOptions {
  action?: MessageAction;
}

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;

function presentMessage(message: AppMessage): void {
  showFlashMessage(message);
  AccessibilityInfo.announceForAccessibility(message.message);
}

/** Shows a flash message, with an optional action such as Undo. */
export function showMessage(text: string, action?: MessageAction): void {
  const duration = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  presentMessage({ message: text, type: 'success', duration, action });
}

export function showErrorMessage(text: string, action?: MessageAction): void {
  presentMessage({ message: text, type: 'danger', duration: LONG_DURATION_MS, action });
}
