import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { DevOverlay } from './DevOverlay';

const routes = require.context('../../app');

export function DevRoot(): ReactNode {
  return (
    <>
      <ExpoRoot context={routes} />
      <DevOverlay />
    </>
  );
}
