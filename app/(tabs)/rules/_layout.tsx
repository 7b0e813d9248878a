import type { ReactNode } from 'react';

import { FeatureStack } from '@/components/shared/screen/FeatureStack';

export const unstable_settings = { anchor: 'index' };

export default function RulesLayout(): ReactNode {
  return <FeatureStack tone="rules" />;
}
