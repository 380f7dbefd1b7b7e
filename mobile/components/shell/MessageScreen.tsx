import type { ReactElement, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '@/components/figure/BrandMark';
import { EmptyState } from '@/components/ui';
import { useColors } from '@/theme';

interface MessageScreenProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A whole-screen message that needs no navigator. */
export function MessageScreen(props: MessageScreenProps): ReactElement {
  return (
    <SafeAreaView edges={['top']} style={{ flex: 1, backgroundColor: useColors().background }}>
      <EmptyState illustration={<BrandMark width={72} />} {...props} />
    </SafeAreaView>
  );
}
