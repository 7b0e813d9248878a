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
        // Waits a frame, so that the view's new size is laid out.
        requestAnimationFrame(() => {
          if (!contentRef.current) return;
          view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
            const { offset, height: viewportHeight } = viewport.current;
            const minOffset = top + height + REVEAL_MARGIN - viewportHeight;
            const maxOffset = Math.max(0, top - spacing.section);
            scrollRef.current?.scrollTo({
              y: Math.min(Math.max(offset, minOffset), maxOffset),
              animated: false,
            });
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
