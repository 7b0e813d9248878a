import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Backdrop } from '../shared/screen/Backdrop';

/** A screen that renders without the navigator. */
export function StandaloneScreen({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Backdrop>
      <ScrollView role="main" contentContainerClassName="grow justify-center p-gutter">
        {children}
      </ScrollView>
    </Backdrop>
  );
}
