import { useNavigationContainerRef, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { Button } from '@/components/ui';
import { ColorSchemeContext } from '@/theme';
import { MessageScreen } from './MessageScreen';

/** Replaces the whole app after a rendering error, so it depends on none of the app's providers. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const navigationRef = useNavigationContainerRef();
  useEffect(() => SplashScreen.hide(), []);

  function restartFromDiary(): void {
    // Retrying alone would follow the launch link again, to the screen that failed.
    const [rootRoute] = navigationRef.getRootState().routes;
    navigationRef.resetRoot({ routes: [{ name: rootRoute.name }] });
    void retry();
  }

  return (
    <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <MessageScreen
        title="Something went wrong"
        message="Sixfold couldn’t show that screen. Your journal is safe on this phone."
      >
        <Button label="Try again" onPress={restartFromDiary} />
      </MessageScreen>
    </ColorSchemeContext>
  );
}
