import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageHeading, ScreenFrame, type FrameProps, type HeadingProps } from './ScreenFrame';

export interface ListScreenProps<Row> extends FrameProps, HeadingProps {
  rows: readonly Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row, index: number) => ReactNode;
  /** Shown between the title and the rows. */
  children?: ReactNode;
  afterRows?: ReactNode;
}

export function ListScreen<Row>({
  title,
  subtitle,
  rows,
  getKey,
  renderRow,
  children,
  afterRows,
  ...frameProps
}: ListScreenProps<Row>): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        data={rows}
        keyExtractor={getKey}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <View className="px-gutter pb-3">{renderRow(item, index)}</View>
        )}
        ListHeaderComponent={
          <View
            className={`gap-section px-gutter pb-section ${frameProps.isRoot ? 'pt-8' : 'pt-1'}`}
          >
            <PageHeading title={title} subtitle={subtitle} />
            {children}
          </View>
        }
        ListFooterComponent={<View className="gap-section px-gutter pb-8">{afterRows}</View>}
      />
    </ScreenFrame>
  );
}
