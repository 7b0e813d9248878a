import { useIsFocused } from 'expo-router';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';

import { Footer } from './Footer';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { AdSlot } from './AdSlot';
import { Backdrop } from './Backdrop';
import { ConnectionBanner } from './ConnectionBanner';

/** Whether a tab bar below the screen already covers the bottom inset. */
export const HasTabBarContext = createContext(false);

export interface FrameProps {
  /** A root screen has no back button. */
  isRoot?: boolean;
  showsAd?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
}

export interface HeadingProps {
  title: string;
  subtitle?: string;
}

export function PageHeading({ title, subtitle }: HeadingProps): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="title" headingLevel={1}>
        {title}
      </Text>
      {subtitle ? <Text color="muted">{subtitle}</Text> : null}
    </View>
  );
}

/** A browser keeps inactive tabs in the page, where their controls could take keyboard focus. */
function FocusVisibility({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      role="main"
      className={useIsFocused() ? 'flex-1' : 'flex-1 web:[content-visibility:hidden]'}
    >
      {children}
    </View>
  );
}

/** Only the focused screen has a banner, so that it is announced once. */
function FocusedBanner(): ReactNode {
  return useIsFocused() && <ConnectionBanner />;
}

export function ScreenFrame({
  isRoot,
  showsAd,
  footer,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useContext(HasTabBarContext) ? 0 : insets.bottom;
  return (
    <FocusVisibility>
      <Backdrop>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom }}>
            <FocusedBanner />
            {!isRoot && (
              <View className="px-5 py-2">
                <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
              </View>
            )}
            {children}
            {footer ? <Footer>{footer}</Footer> : null}
            {showsAd && <AdSlot />}
          </View>
        </KeyboardAvoidingView>
      </Backdrop>
    </FocusVisibility>
  );
}
