import type { ReactElement } from 'react';
import { createThemedStyles, radius, spacing } from '@/theme';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

/** An outlined input of one line. */
export function TextField({ isInvalid, ...inputProps }: ThemedTextInputProps & { isInvalid?: boolean }): ReactElement {
  const styles = useStyles();
  return <ThemedTextInput style={[styles.input, isInvalid && styles.invalidInput]} {...inputProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // A line height pushes the text of a single-line input off centre on iOS.
    lineHeight: undefined,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalidInput: { borderColor: colors.accent },
}));
