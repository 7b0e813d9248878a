import type { ReactNode } from 'react';

import { FeatureStack } from '@/components/shared/screen/FeatureStack';

export const unstable_settings = { anchor: 'index' };

export default function PersonalityLayout(): ReactNode {
  return <FeatureStack tone="personality" />;
}
