import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../Button';
import { ScrollArea } from '../screen/ScrollArea';
import { Text } from '../Text';
import { ModalFrame, type OverlayProps } from './ModalFrame';
import { Footer } from '../screen/Footer';

const SNAP_POINTS = ['94%'];

/** Replaces the library's handle and background, which have untranslated accessibility labels. */
function SheetHandle(): ReactNode {
  return (
    <View className="items-center rounded-t-card bg-surface py-3">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}

/** Open while mounted. */
export function SheetPanel({
  title,
  onClose,
  footer,
  children,
}: OverlayProps & { footer: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame title={title} onClose={onClose}>
      <View className="w-full max-w-content flex-1 self-center">
        <GestureHandlerRootView>
          <BottomSheet
            snapPoints={SNAP_POINTS}
            topInset={insets.top}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enablePanDownToClose
            // Over-drag pads the sheet's bottom, and a browser scrolls that padding into view on focus.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            onClose={onClose}
            handleComponent={SheetHandle}
            backgroundComponent={null}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
          >
            <View className="flex-1 bg-surface" style={{ paddingBottom: insets.bottom }}>
              <View className="flex-row items-center gap-3 px-gutter pb-3">
                <Text variant="heading" headingLevel={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              <ScrollArea contentClassName="gap-section px-gutter pb-section">
                {children}
              </ScrollArea>
              <Footer>{footer}</Footer>
            </View>
          </BottomSheet>
        </GestureHandlerRootView>
      </View>
    </ModalFrame>
  );
}
