import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { createNativeServices } from './native/create-native-services';
import { connectQueryFocus } from './native/query-focus';
import { AppRoot } from './src/app-root';
import { createAppRuntime } from './src/runtime/app-runtime';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

void SplashScreen.preventAutoHideAsync();
connectQueryFocus();
const runtime = createAppRuntime(createNativeServices(), apiUrl);

function PhoneApp(): ReactNode {
  return <AppRoot runtime={runtime} />;
}

registerRootComponent(PhoneApp);
