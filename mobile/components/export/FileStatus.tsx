import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollScreen, StatusMessage, useAnnouncement } from '@/components/ui';
import { useIsStackedLayout } from '@/theme';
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
      <View style={!isStacked && { marginTop }}>
        <StatusMessage
          isLarge
          illustration={<FileIllustration {...illustrationProps} />}
          title={title}
          message={message}
        />
      </View>
      {progress !== undefined && <TaskProgress label={title} fraction={progress} />}
    </ScrollScreen>
  );
}
