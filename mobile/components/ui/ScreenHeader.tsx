import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { createThemedStyles, spacing } from '@/theme';
import { HeaderButton, useHeaderButtonWidth } from './HeaderButton';
import { ThemedText } from './ThemedText';

export interface ScreenHeaderProps {
  /** `menu` opens the sidebar; `back` closes the screen. */
  leadingButton: 'menu' | 'back';
  title?: string;
  /** Repeats a heading of the content after that heading has scrolled out of view. */
  scrolledTitle?: string;
  actions?: ReactNode;
}

export function ScreenHeader({
  leadingButton,
  title,
  scrolledTitle,
  actions,
  isScrolled,
}: ScreenHeaderProps & { isScrolled: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  // Equal sides keep a long title centred when only one side has a button.
  const sideStyle = [styles.side, { minWidth: useHeaderButtonWidth() }];

  function openSidebar(): void {
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  }

  return (
    <View style={[styles.bar, isScrolled && styles.scrolledBar]}>
      <View style={sideStyle}>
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
      {isScrolled && scrolledTitle !== undefined && (
        <ThemedText aria-hidden variant="navigationTitle" isCentered numberOfLines={1} style={styles.title}>
          {scrolledTitle}
        </ThemedText>
      )}
      <View style={[sideStyle, styles.actions]}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: Platform.OS === 'android' ? spacing.lg : spacing.xs,
    paddingBottom: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.background,
  },
  scrolledBar: { borderBottomColor: colors.divider },
  side: { flexDirection: 'row' },
  actions: { justifyContent: 'flex-end', gap: Platform.OS === 'android' ? spacing.sm : 0 },
  title: { flex: 1, marginHorizontal: spacing.xs },
}));
