import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { spacing, textStyles, type ColorName } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { ThemedText } from './ThemedText';

interface IconTextProps extends ViewProps {
  icon: IconName;
  variant: 'control' | 'explanation' | 'detail';
  color: ColorName;
  children: ReactNode;
}

/** Text with an icon beside its first line. */
export function IconText({ icon, variant, color, style, children, ...viewProps }: IconTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = textStyles[variant];
  return (
    <View style={[styles.row, style]} {...viewProps}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon name={icon} size={fontSize + spacing.xs} color={color} />
      </View>
      <ThemedText variant={variant} color={color} style={styles.text}>
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
