import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '@/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ThemedText } from './ThemedText';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** The frame of a screen whose content manages its own scrolling. */
export function Screen({ children, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

export function LargeTitle({ children }: { children: string }): ReactElement {
  return (
    <ThemedText role="heading" variant="largeTitle">
      {children}
    </ThemedText>
  );
}

/** Holds a screen's main action above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>;
}

interface ScrollScreenProps extends ScreenProps {
  largeTitle?: string;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen that scrolls, and keeps the text cursor clear of the keyboard and the footer. */
export function ScrollScreen({
  largeTitle,
  footer,
  scrollRef,
  children,
  ...headerProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...headerProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) }]}
      >
        {largeTitle !== undefined && <LargeTitle>{largeTitle}</LargeTitle>}
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
