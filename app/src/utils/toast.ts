import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'warning' | 'error';

export function showToast(tone: ToastTone, title: string, message?: string): void {
  Toast.show({ type: tone, text1: title, text2: message });
}
