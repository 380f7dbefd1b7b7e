import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MIN_TOUCH_TARGET, useColors } from '@/theme';
import { Sidebar } from './Sidebar';

const SIDEBAR_WIDTH = 300;

export function MainNavigator(): ReactElement {
  const colors = useColors();
  const { width } = useWindowDimensions();
  return (
    <Drawer
      drawerContent={(props) => <Sidebar {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: Math.min(SIDEBAR_WIDTH, width - MIN_TOUCH_TARGET) },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
      }}
    >
      {/* Android's back button returns to the first screen. */}
      <Drawer.Screen name="index" />
    </Drawer>
  );
}
