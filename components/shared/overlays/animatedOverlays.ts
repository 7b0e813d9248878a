// Everything that needs Reanimated or Gesture Handler. On web this is one lazily loaded chunk.
export { SheetPanel } from './SheetPanel';
export { showToast, ToastLayer } from './ToastLayer';
