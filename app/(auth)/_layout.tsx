import type { ReactNode } from 'react';

import { FeatureStack } from '@/components/shared/screen/FeatureStack';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout(): ReactNode {
  return <FeatureStack tone="thread" />;
}
