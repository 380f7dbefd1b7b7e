import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { maxFontScales, textStyles, useColors, type TextVariant } from '@/theme';

export interface ThemedTextInputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function ThemedTextInput({ label, variant = 'body', style, ...inputProps }: ThemedTextInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS derives a translucent highlight from this colour; Android paints it as given.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.selection}
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[textStyles[variant], { color: colors.text }, style]}
      {...inputProps}
    />
  );
}
