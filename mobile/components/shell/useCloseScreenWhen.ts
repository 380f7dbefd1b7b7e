import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Closes the current screen, or the whole navigator when called from a layout. */
export function useCloseScreenWhen(shouldClose: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (shouldClose) navigation.goBack();
    }, [navigation, shouldClose]),
  );
}
