import { useEffect, type ComponentProps, type ReactNode } from 'react';

import { reportUnexpectedError } from '@/lib/crashReports';
import { createDeferredModule } from '@/lib/deferredModule';

import type { SheetPanel } from './animatedOverlays';

const { load: loadOverlays, useModule: useOverlays } = createDeferredModule(
  () => import('./animatedOverlays'),
);

export function showToast(message: string): void {
  loadOverlays()
    .then((overlays) => overlays.showToast(message))
    .catch(reportUnexpectedError);
}

export function Sheet(props: ComponentProps<typeof SheetPanel>): ReactNode {
  const overlays = useOverlays();
  const { onClose } = props;
  useEffect(() => {
    if (!overlays) loadOverlays().catch(onClose);
  }, [overlays, onClose]);
  return overlays && <overlays.SheetPanel {...props} />;
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = useOverlays();
  return (
    <>
      {children}
      {overlays && <overlays.ToastLayer />}
    </>
  );
}
