import { createContext, useContext, useMemo, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { spacing } from '@/constants/layout';

/** Leaves room for the button that usually follows a field. */
const REVEAL_MARGIN = spacing.control + spacing.section * 2;

interface ScrollControls {
  /** Scrolls as little as is needed to show `view`. */
  revealView: (view: View | null) => void;
  /** Reveals `view` whenever the keyboard resizes the viewport, until the returned function is called. */
  keepVisible: (view: View | null) => () => void;
}

const ScrollContext = createContext<ScrollControls>({
  revealView: () => undefined,
  keepVisible: () => () => undefined,
});

export function useScrollControls(): ScrollControls {
  return useContext(ScrollContext);
}

export function ScrollArea({
  children,
  contentClassName,
}: {
  children: ReactNode;
  contentClassName: string;
}): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const pinnedViews = useRef(new Set<View | null>());

  const controls = useMemo<ScrollControls>(
    () => ({
      keepVisible: (view) => {
        pinnedViews.current.add(view);
        return () => pinnedViews.current.delete(view);
      },
      revealView: (view) => {
        // Scrolls before the view is painted. A browser's `measureLayout` answers a frame later,
        // which shows as a jump and can freeze Chromium while it draws what is off screen.
        requestAnimationFrame(() => {
          if (!view?.isConnected || !contentRef.current) return;
          const contentTop = contentRef.current.getBoundingClientRect().top;
          const { top, bottom } = view.getBoundingClientRect();
          const { offset, height: viewportHeight } = viewport.current;
          const minOffset = bottom - contentTop + REVEAL_MARGIN - viewportHeight;
          const maxOffset = Math.max(0, top - contentTop - spacing.section);
          scrollRef.current?.scrollTo({
            y: Math.min(Math.max(offset, minOffset), maxOffset),
            animated: false,
          });
        });
      },
    }),
    [],
  );

  return (
    <ScrollView
      ref={scrollRef}
      // A browser scrolls by keyboard only what can take focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        if (Platform.OS !== 'web') pinnedViews.current.forEach(controls.revealView);
      }}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        <ScrollContext value={controls}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}
