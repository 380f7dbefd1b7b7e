import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useColors, type ColorName } from '@/theme';
import { ICON_SYMBOLS, type IconName } from './iconSymbols';

const MAX_ICON_SCALE = 1.35;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it supplies the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name];
  const boxSize = size * Math.min(fontScale, MAX_ICON_SCALE);
  // Material Symbols are drawn as text, which the system text size would enlarge beyond the icon's box.
  const glyphSize = Platform.OS === 'ios' ? boxSize : boxSize / fontScale;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={glyphSize}
        tintColor={colors[color]}
        style={{ width: boxSize, height: boxSize }}
      />
    </View>
  );
}
