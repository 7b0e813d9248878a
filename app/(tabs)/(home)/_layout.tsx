import type { ReactNode } from 'react';

import { FeatureStack } from '@/components/shared/screen/FeatureStack';

export const unstable_settings = { anchor: 'index' };

export default function HomeLayout(): ReactNode {
  return <FeatureStack tone="thread" />;
}
