import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';
import { ListRow } from '@/components/ui';
import { useColors } from '@/theme';

interface SwitchRowProps {
  title: string;
  value: boolean;
  isDisabled: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ title, value, isDisabled, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const iosColors = {
    trackColor: { false: colors.outline, true: colors.primary },
    thumbColor: colors.onPrimary,
    ios_backgroundColor: colors.outline,
  };
  // Android's thumb is larger than its track, so it must contrast with the card.
  const androidColors = {
    trackColor: { false: colors.divider, true: colors.outline },
    thumbColor: value ? colors.primary : colors.outline,
  };
  return (
    <ListRow title={title}>
      <View>
        <Switch
          accessibilityLabel={title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          {...(Platform.OS === 'android' ? androidColors : iosColors)}
        />
      </View>
    </ListRow>
  );
}
