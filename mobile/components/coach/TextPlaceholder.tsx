import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '@/theme';

/** A loading skeleton for generated text. */
export function TextPlaceholder({ paragraphCount }: { paragraphCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Writing" style={styles.placeholder}>
      {Array.from({ length: paragraphCount }, (_, index) => (
        <View key={index} style={styles.paragraph}>
          <View style={styles.line} />
          <View style={[styles.line, { width: index % 2 === 0 ? '62%' : '78%' }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { gap: spacing.xxl, paddingVertical: spacing.xs },
  paragraph: { gap: spacing.md },
  line: { height: 14, borderRadius: radius.full, backgroundColor: colors.fill },
}));
