import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, spacing, useColors, type ColorName } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive' | 'plainDestructive';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const DISABLED_COLORS: ButtonColors = { foreground: 'outline', background: 'fill' };

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'fill' },
  plain: { foreground: 'text' },
  destructive: { foreground: 'onPrimary', background: 'accent' },
  plainDestructive: { foreground: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, isBusy }: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={isBusy ? undefined : () => onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, background && [styles.filled, { backgroundColor: colors[background] }]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <ThemedText variant="control" color={foreground} isCentered style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    // A disabled button changes colour instead of dimming.
    opacity: 1,
  },
  filled: { minHeight: 52 },
  label: { flexShrink: 1 },
});
