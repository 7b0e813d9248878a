import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastLayer } from './animatedOverlays';

export { SheetPanel as Sheet, showToast } from './animatedOverlays';

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      {children}
      <ToastLayer />
    </GestureHandlerRootView>
  );
}
