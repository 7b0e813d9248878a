import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';

import { PageHeading, ScreenFrame, type FrameProps, type HeadingProps } from './ScreenFrame';

const INITIAL_ROW_COUNT = 2;
const RENDERED_SCREEN_COUNT = 7;

export interface ListScreenProps<Row> extends FrameProps, HeadingProps {
  rows: readonly Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row, index: number) => ReactNode;
  /** Shown between the title and the rows. */
  children?: ReactNode;
  afterRows?: ReactNode;
  /** For an unbounded list of similar rows. A recycled row keeps its state. */
  recyclesRows?: boolean;
}

/** A browser gives a covered screen no size, at which FlashList would render every row. */
function PauseWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isPaused ? 'hidden' : 'visible'}>{children}</Activity>;
}

export function ListScreen<Row>({
  title,
  subtitle,
  rows,
  getKey,
  renderRow,
  children,
  afterRows,
  recyclesRows,
  ...frameProps
}: ListScreenProps<Row>): ReactNode {
  const listProps = {
    data: rows,
    keyExtractor: getKey,
    renderItem: ({ item, index }: { item: Row; index: number }): ReactElement => (
      <View className="px-gutter pb-3">{renderRow(item, index)}</View>
    ),
    ListHeaderComponent: (
      <View className={`gap-section px-gutter pb-section ${frameProps.isRoot ? 'pt-8' : 'pt-1'}`}>
        <PageHeading title={title} subtitle={subtitle} />
        {children}
      </View>
    ),
    ListFooterComponent: <View className="gap-section px-gutter pb-8">{afterRows}</View>,
  };
  return (
    <ScreenFrame {...frameProps}>
      {recyclesRows ? (
        <PauseWhileCovered>
          <FlashList {...listProps} maintainVisibleContentPosition={{ disabled: true }} />
        </PauseWhileCovered>
      ) : (
        <FlatList
          {...listProps}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={RENDERED_SCREEN_COUNT}
        />
      )}
    </ScreenFrame>
  );
}
