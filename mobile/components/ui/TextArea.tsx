import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Card } from './Card';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface TextAreaProps extends ThemedTextInputProps {
  footer?: ReactNode;
}

/** A card to write in. It grows with its text, and the screen scrolls to keep the cursor above the keyboard. */
export function TextArea({ footer, variant = 'passage', ...inputProps }: TextAreaProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ThemedTextInput
        multiline
        scrollEnabled={false}
        variant={variant}
        style={[styles.input, footer !== undefined && styles.inputAboveFooter]}
        {...inputProps}
      />
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  // iOS applies its own top padding to a multiline input unless paddingTop is set.
  input: { minHeight: 96, padding: spacing.lg, paddingTop: spacing.lg, verticalAlign: 'top' },
  inputAboveFooter: { minHeight: 80, paddingBottom: spacing.xs },
});
