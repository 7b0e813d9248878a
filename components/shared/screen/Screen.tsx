import type { ReactNode } from 'react';

import type { Loadable } from '@/lib/stores/core/loadable';

import { NotFoundCard, UnavailableCard } from '../LoadBoundary';
import { PageHeading, ScreenFrame, type FrameProps, type HeadingProps } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';

export interface ScreenProps extends FrameProps, HeadingProps {
  /** Shown above the title. */
  logo?: ReactNode;
  /** A change remounts the content, scrolled to the top. */
  contentKey?: string;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  logo,
  contentKey,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollArea
        key={contentKey}
        contentClassName={`gap-section px-gutter pb-8 ${frameProps.isRoot ? 'pt-8' : 'pt-1'}`}
      >
        {logo}
        <PageHeading title={title} subtitle={subtitle} />
        {children}
      </ScrollArea>
    </ScreenFrame>
  );
}

/** The screen for a value that is loading, unreachable or, if `state` is ready, not found. */
export function FallbackScreen({
  state,
  ...screenProps
}: FrameProps & HeadingProps & { state: Loadable<unknown> }): ReactNode {
  return (
    <Screen {...screenProps}>
      {state.status === 'ready' ? <NotFoundCard /> : <UnavailableCard state={state} />}
    </Screen>
  );
}
