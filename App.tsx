import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalHost } from './src/components/shared';
import type { Device } from './src/device/device';
import { DeviceContext } from './src/device/useDevice';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { Gate } from './src/navigation/Gate';
import type { Notifier } from './src/sync/alerts/notifier';
import { ServicesProvider } from './src/sync/ServicesProvider';
import { palette } from './src/theme/theme';

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page, primary: palette.accent },
};

interface Props {
  device: Device;
  /** Used until someone enters another on the sign-in screen. */
  defaultServerAddress: string;
  /** Replaces the server's live feed as the source of alerts. */
  notifier?: Notifier;
}

export function App(props: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <DeviceContext value={props.device}>
          <ServicesProvider {...props}>
            <ErrorBoundary>
              <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                <ModalHost>
                  <Gate />
                </ModalHost>
              </NavigationContainer>
            </ErrorBoundary>
          </ServicesProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
