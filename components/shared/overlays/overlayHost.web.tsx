import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { create } from 'zustand';

import { reportUnexpectedError } from '@/lib/crashReports';

import type * as AnimatedOverlays from './animatedOverlays';

const useOverlayStore = create<{ overlays?: typeof AnimatedOverlays }>(() => ({}));

async function loadOverlays(): Promise<typeof AnimatedOverlays> {
  const overlays = await import('./animatedOverlays');
  useOverlayStore.setState({ overlays });
  return overlays;
}

export function showToast(message: string): void {
  loadOverlays()
    .then((overlays) => overlays.showToast(message))
    .catch(reportUnexpectedError);
}

export function Sheet(props: ComponentProps<typeof AnimatedOverlays.SheetPanel>): ReactNode {
  const { overlays } = useOverlayStore();
  const { onClose } = props;
  useEffect(() => {
    if (!overlays) loadOverlays().catch(onClose);
  }, [overlays, onClose]);
  return overlays && <overlays.SheetPanel {...props} />;
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { overlays } = useOverlayStore();
  return (
    <>
      {children}
      {overlays && <overlays.ToastLayer />}
    </>
  );
}
