import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.full, backgroundColor: colors.fill, overflow: 'hidden' },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.primary },
}));
