import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText, ThemedTextInput } from '@/components/ui';
import { CODE_LENGTH, extractCode } from '@/domain/signIn';
import { createThemedStyles, radius, spacing } from '@/theme';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Draws a box per digit under one invisible input, so that paste, autofill and screen readers work as in any field. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, isFocused && index === code.length && styles.activeBox, isInvalid && styles.invalidBox]}
          >
            <ThemedText variant="title">{code[index]}</ThemedText>
          </View>
        ))}
      </View>
      <ThemedTextInput
        label="Code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.accent },
  // The opacity hides the cursor. iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
}));
