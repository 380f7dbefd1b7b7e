import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconText, ThemedText, Touchable } from '@/components/ui';
import { useGenerationAvailability } from '@/state/generation';
import { spacing } from '@/theme';

/** Says why an online feature is disabled. `featureName` completes "Sign in to …" and "Go online to …". */
export function AvailabilityHint({ featureName }: { featureName: string }): ReactElement | null {
  const availability = useGenerationAvailability();
  if (availability === 'available') return null;
  if (availability === 'offline') {
    return (
      <IconText
        icon="cloudOff"
        variant="detail"
        color="secondaryText"
        style={styles.hint}
      >{`You are offline. Go online to ${featureName}.`}</IconText>
    );
  }
  return (
    <Touchable role="link" onPress={() => router.navigate('/sign-in')} style={[styles.hint, styles.link]}>
      <IconText icon="account" variant="detail" color="secondaryText">
        <ThemedText variant="detail" style={styles.linkText}>
          Sign in
        </ThemedText>
        {` to ${featureName}.`}
      </IconText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.xs },
  link: { justifyContent: 'center', marginVertical: -spacing.sm },
  linkText: { fontWeight: '600', textDecorationLine: 'underline' },
});
