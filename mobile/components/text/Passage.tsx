import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui';
import { spacing } from '@/theme';

export interface PassageProps {
  label: string;
  text: string;
  explanation?: string;
  isAccented?: boolean;
}

/** A passage of the classic, with its plain explanation beneath. */
export function Passage({ label, text, explanation, isAccented }: PassageProps): ReactElement {
  return (
    <View style={styles.passage}>
      <ThemedText variant="label" color={isAccented ? 'accent' : 'secondaryText'}>
        {label}
      </ThemedText>
      <ThemedText variant="passage" selectable>
        {text}
      </ThemedText>
      {explanation !== undefined && (
        <ThemedText variant="explanation" color="secondaryText" selectable>
          {explanation}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ passage: { flexShrink: 1, gap: spacing.xs } });
