import type { ComponentProps, ReactNode } from 'react';

import { useVersion } from '@/lib/stores/rulesStore';

import { RuleDiff } from './RuleDiff';
import { useCoupleContext } from '../../couple/CoupleContext';
import { LoadBoundary } from '../../shared/LoadBoundary';

type VersionDiffProps = Omit<ComponentProps<typeof RuleDiff>, 'before'> & {
  beforeVersionNo: number;
};

/** Loads the version to compare against. */
export function VersionDiff({ beforeVersionNo, ...diffProps }: VersionDiffProps): ReactNode {
  const version = useVersion(useCoupleContext().couple.id, beforeVersionNo);
  return (
    <LoadBoundary state={version}>
      {(before) => <RuleDiff before={before} {...diffProps} />}
    </LoadBoundary>
  );
}
