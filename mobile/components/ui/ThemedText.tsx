import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { maxFontScales, textStyles, useColors, type ColorName, type TextVariant } from '@/theme';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[textStyles[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
