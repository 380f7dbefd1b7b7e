import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, ThemedText } from '@/components/ui';
import { createThemedStyles, radius, spacing } from '@/theme';

export function RemindersOffCard(): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.iconBackground}>
        <Icon name="bell" size={28} color="figure" />
      </View>
      <ThemedText role="heading" variant="section" isCentered>
        Make time to reflect
      </ThemedText>
      <ThemedText variant="explanation" color="secondaryText" isCentered>
        One quiet reminder, each day or each week. It never shows anything from your journal.
      </ThemedText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.xxl },
  iconBackground: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
