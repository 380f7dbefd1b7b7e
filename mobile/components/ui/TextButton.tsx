import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface TextButtonProps extends ComponentProps<typeof Touchable> {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** A minor action, only as wide as its label. */
export function TextButton({
  label,
  icon,
  color = 'secondaryText',
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <ThemedText variant="option" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
