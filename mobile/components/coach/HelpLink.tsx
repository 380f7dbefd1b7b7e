import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '@/components/ui';

/** Follows every generated text, because the server's crisis check can miss indirect wording. */
export function HelpLink(): ReactElement {
  return (
    <TextButton
      role="link"
      icon="heart"
      label="If you need help now"
      onPress={() => router.navigate('/help')}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'center', maxWidth: '100%' } });
