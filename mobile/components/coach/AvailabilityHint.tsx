import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ThemedText, Touchable } from '@/components/ui';
import { useGenerationAvailability } from '@/state/generation';
import { spacing } from '@/theme';

/** Says why an online feature is disabled. `featureName` completes "Sign in to …" and "Go online to …". */
export function AvailabilityHint({ featureName }: { featureName: string }): ReactElement | null {
  const availability = useGenerationAvailability();
  if (availability === 'available') return null;
  if (availability === 'offline') {
    return (
      <View style={styles.hint}>
        <Icon name="cloudOff" size={18} color="secondaryText" />
        <ThemedText variant="detail" color="secondaryText" style={styles.text}>
          {`You are offline. Go online to ${featureName}.`}
        </ThemedText>
      </View>
    );
  }
  return (
    <Touchable role="link" onPress={() => router.navigate('/sign-in')} style={[styles.hint, styles.link]}>
      <Icon name="account" size={18} color="secondaryText" />
      <ThemedText variant="detail" color="secondaryText" style={styles.text}>
        <ThemedText variant="detail" style={styles.linkText}>
          Sign in
        </ThemedText>
        {` to ${featureName}.`}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  link: { marginVertical: -spacing.sm },
  text: { flex: 1 },
  linkText: { fontWeight: '600', textDecorationLine: 'underline' },
});
