import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { createQueryClient } from '@/state/queryClient';
import { AccountSessionProvider } from './AccountSessionProvider';
import { AppThemeProvider } from './AppThemeProvider';
import { AutomaticSync } from './AutomaticSync';
import { RootNavigator } from './RootNavigator';
import { StartupGate } from './StartupGate';

export function RootLayout(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      {/* Preloading flashes the iOS keyboard over the splash screen and the Face ID prompt. */}
      <KeyboardProvider preload={false}>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            <AccountSessionProvider>
              <StartupGate>
                <AutomaticSync />
                <RootNavigator />
              </StartupGate>
            </AccountSessionProvider>
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
