import { toast } from 'sonner-native';

import { ToastCard, type ToastContent } from './ToastCard';

const DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

export function showToast({ message, tone = 'success', action }: ToastContent): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: (): void => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(
    <ToastCard message={message} tone={tone} action={dismissingAction} />,
    {
      duration: action ? ACTION_DURATION_MS : DURATION_MS,
      // Warnings and errors occur in forms, where the keyboard covers the bottom of the screen.
      position: tone === 'success' ? 'bottom-center' : 'top-center',
    },
  );
}

export function dismissToasts(): void {
  toast.dismiss();
}
