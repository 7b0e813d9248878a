import type { ReactNode } from 'react';
import { toast, Toaster } from 'sonner-native';

import { colors } from '@/constants/colors';

const TOAST_DURATION_MS = 2500;
const TOAST_OPTIONS = {
  style: { backgroundColor: colors.divider },
  titleStyle: { color: colors.text },
};

export function ToastLayer(): ReactNode {
  return (
    <Toaster
      theme="dark"
      duration={TOAST_DURATION_MS}
      visibleToasts={1}
      toastOptions={TOAST_OPTIONS}
    />
  );
}

export function showToast(message: string): void {
  toast.success(message);
}
