import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { HeaderButton } from './HeaderButton';
import { ThemedText } from './ThemedText';

export interface ScreenHeaderProps {
  /** `menu` opens the sidebar; `back` closes the screen. */
  leadingButton: 'menu' | 'back';
  title?: string;
  actions?: ReactNode;
}

export function ScreenHeader({ leadingButton, title, actions }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();

  function openSidebar(): void {
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  }

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {leadingButton === 'menu' ? (
          <HeaderButton icon="menu" label="Menu" onPress={openSidebar} />
        ) : (
          <HeaderButton icon="back" label="Back" onPress={() => navigation.goBack()} />
        )}
      </View>
      {title !== undefined && (
        <ThemedText role="heading" variant="navigationTitle" isCentered style={styles.title}>
          {title}
        </ThemedText>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: Platform.OS === 'android' ? spacing.md : spacing.xs,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: Platform.OS === 'android' ? 104 : 44 },
  actions: { justifyContent: 'flex-end', minWidth: 0 },
  title: { flexShrink: 1 },
});
