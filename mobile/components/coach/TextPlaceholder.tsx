import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '@/theme';

/** Holds the place of paragraphs that are on their way. */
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
