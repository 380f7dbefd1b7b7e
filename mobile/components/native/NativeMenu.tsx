import { MenuView } from '@expo/ui/community/menu';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MenuProps } from '@/services/nativeControls';
import { ColorSchemeContext } from '@/theme';

export function NativeMenu({ label, items, children }: MenuProps): ReactElement {
  return (
    <MenuView
      colorScheme={use(ColorSchemeContext)}
      actions={items.map((item) => ({
        id: item.label,
        title: item.label,
        attributes: { disabled: item.isDisabled, destructive: item.isDestructive },
      }))}
      onPressAction={({ nativeEvent }) => items.find((item) => item.label === nativeEvent.event)?.onSelect()}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
