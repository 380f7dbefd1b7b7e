import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollScreen, ThemedText, useAnnouncement } from '@/components/ui';
import { spacing, useIsStackedLayout } from '@/theme';
import { FileIllustration } from './FileIllustration';
import { TaskProgress } from './TaskProgress';

/** The screen height that the header, the content and the footer need. */
const OCCUPIED_HEIGHT = 600;

interface FileStatusProps extends ComponentProps<typeof FileIllustration> {
  screenTitle: string;
  title: string;
  message: string;
  /** From 0 to 1, while work is running. */
  progress?: number;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** A whole screen for one step of an export or import. The illustration keeps its position from step to step. */
export function FileStatus({
  screenTitle,
  title,
  message,
  progress,
  children,
  ...illustrationProps
}: FileStatusProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const marginTop = Math.max(0, useWindowDimensions().height - OCCUPIED_HEIGHT) / 2;
  useAnnouncement(title);
  return (
    <ScrollScreen leadingButton="back" title={screenTitle} footer={children}>
      {/* With large text, the message needs the illustration's space. */}
      <View style={[styles.illustration, !isStacked && { marginTop }]}>
        {!isStacked && <FileIllustration {...illustrationProps} />}
      </View>
      <View style={[styles.text, !isStacked && styles.inset]}>
        <ThemedText role="heading" variant="title" isCentered>
          {title}
        </ThemedText>
        <ThemedText color="secondaryText" isCentered>
          {message}
        </ThemedText>
      </View>
      {progress !== undefined && <TaskProgress label={title} fraction={progress} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  text: { gap: spacing.sm, marginBottom: spacing.sm },
  inset: { marginHorizontal: spacing.md },
});
