import type { ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { colors } from '@/constants/colors';
import { CONTENT_MAX_WIDTH, spacing } from '@/constants/layout';

const TOAST_DURATION_MS = 2500;
const TOAST_OPTIONS = {
  style: { backgroundColor: colors.divider },
  titleStyle: { color: colors.text },
};

const POSITIONER_STYLE = { maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' } as const;

export function ToastLayer(): ReactNode {
  // Above the tab bar, and the footer button or ad that may stand on it.
  const offset = useSafeAreaInsets().bottom + spacing.control * 2 + spacing[8];
  return (
    <Toaster
      theme="dark"
      position="bottom-center"
      // On iOS the full-window overlay would take over VoiceOver until the toast goes.
      fullWindowOverlay={false}
      offset={offset}
      positionerStyle={POSITIONER_STYLE}
      duration={TOAST_DURATION_MS}
      visibleToasts={1}
      toastOptions={TOAST_OPTIONS}
    />
  );
}

export function showToast(message: string): void {
  toast.success(message);
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
