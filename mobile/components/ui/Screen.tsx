import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '@/theme';
import { HeaderScrollContext } from './headerScroll';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ThemedText } from './ThemedText';

export interface ScreenProps extends ScreenHeaderProps {
  largeTitle?: string;
  children: ReactNode;
}

export function LargeTitle({ children }: { children: string }): ReactElement {
  return (
    <ThemedText role="heading" variant="largeTitle">
      {children}
    </ThemedText>
  );
}

/** The frame of a screen whose content manages its own scrolling. */
export function Screen({ largeTitle, children, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={[styles.screen, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
      <ScreenHeader {...headerProps} isScrolled={isScrolled} />
      {largeTitle !== undefined && (
        <View style={styles.largeTitle}>
          <LargeTitle>{largeTitle}</LargeTitle>
        </View>
      )}
      <HeaderScrollContext value={setIsScrolled}>{children}</HeaderScrollContext>
    </View>
  );
}

interface ScreenFooterProps {
  /** Marks the edge that the content scrolls behind. */
  hasDivider: boolean;
  children: ReactNode;
}

/** Holds a screen's main action above the home indicator. */
export function ScreenFooter({ hasDivider, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, hasDivider && styles.dividedFooter, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  largeTitle: { paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.divider },
}));
