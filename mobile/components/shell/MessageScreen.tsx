import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const colors = useColors();
  // SafeAreaView finds its provider among native ancestors, which the lock's overlay does not have.
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
      <EmptyState illustration={<BrandMark width={72} />} {...props} />
    </View>
  );
}
