import '@expo/metro-runtime';

import { provideServices } from '@/lib/services';
import { registerRootComponent } from 'expo';

import { connectEmulators } from './client/connectEmulators';
import { DevRoot } from './client/DevRoot';
import { PlaceholderAd } from './client/PlaceholderAd';

provideServices({ AdBanner: PlaceholderAd, configureFirebase: connectEmulators });
registerRootComponent(DevRoot);
