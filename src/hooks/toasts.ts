// iOS has no live regions, so each toast is also announced to screen readers.
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

type ToastOptions = Parameters<typeof toast>[1];

/** Returns a function that dismisses the toast. */
export function showToast(title: string, options?: ToastOptions): () => void {
  AccessibilityInfo.announceForAccessibility(title);
  const toastId = toast(title, options);
  return () => void toast.dismiss(toastId);
}

export function showSuccessToast(title: string): void {
  AccessibilityInfo.announceForAccessibility(title);
  toast.success(title);
}

export function showErrorToast(title: string, options?: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(title);
  toast.error(title, options);
}
