import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';

/** The illustration above a status message: an icon on a disc. */
export function StatusIcon({ name }: { name: IconName }): ReactElement {
  const styles = useStyles();
  const isAlert = name === 'alert';
  return (
    <View style={[styles.disc, isAlert && styles.alertDisc]}>
      <Icon name={name} size={28} color={isAlert ? 'accent' : 'figure'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { padding: spacing.lg, borderRadius: radius.full, backgroundColor: colors.fill },
  alertDisc: { backgroundColor: colors.accentFill },
}));
