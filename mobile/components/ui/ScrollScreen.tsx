import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { useHeaderScrollHandler } from './headerScroll';
import { LargeTitle, Screen, ScreenFooter, type ScreenProps } from './Screen';

interface ScrollContentProps {
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

function ScrollContent({ footer, scrollRef, children }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const handleScroll = useHeaderScrollHandler();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter hasDivider={contentHeight - spacing.lg > viewportHeight}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** A screen that scrolls, and keeps the text cursor clear of the keyboard and the footer. */
export function ScrollScreen({
  largeTitle,
  footer,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps & ScrollContentProps): ReactElement {
  return (
    <Screen scrolledTitle={largeTitle} {...headerProps}>
      <ScrollContent footer={footer} scrollRef={scrollRef}>
        {largeTitle !== undefined && (
          <View style={styles.largeTitle}>
            <LargeTitle>{largeTitle}</LargeTitle>
          </View>
        )}
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  largeTitle: { marginBottom: -spacing.xs },
});
