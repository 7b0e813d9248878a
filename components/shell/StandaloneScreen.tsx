import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Backdrop } from '../shared/screen/Backdrop';

/** A screen that renders without the navigator. */
export function StandaloneScreen({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Backdrop>
      <View role="main" className="flex-1 justify-center p-gutter">
        {children}
      </View>
    </Backdrop>
  );
}
