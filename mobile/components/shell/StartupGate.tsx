import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useStartup } from '@/state/startup';
import { fontAssets } from '@/theme/fontAssets';
import { MessageScreen } from './MessageScreen';

/** Holds the splash screen until the fonts and the journal are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { status, retryStartup } = useStartup();
  // If the fonts fail to load, the journal still opens, in the system font.
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'appOutdated') {
    return (
      <MessageScreen
        title="Sixfold needs an update"
        message="Your journal was last opened by a newer version of Sixfold. It has not been changed. Update the app to read it."
      />
    );
  }
  if (status === 'failed') {
    return (
      <MessageScreen
        title="Couldn’t open your journal"
        message="Nothing in it has been changed. Check that your phone has free storage, then try again."
      >
        <Button label="Try again" onPress={retryStartup} />
      </MessageScreen>
    );
  }
  return children;
}
