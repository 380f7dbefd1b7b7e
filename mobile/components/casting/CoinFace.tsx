import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg, Text } from 'react-native-svg';
import { bronzeColors, fontFamilies } from '@/theme';

/** A disc with a square hole, in a 100-unit box. */
const COIN_PATH = 'M1 50a49 49 0 1 0 98 0a49 49 0 1 0-98 0zM39 39h22v22h-22z';
const CRESCENTS_PATH = 'M24 37q-8 13 0 26M76 37q8 13 0 26';
const INSCRIPTION_HEIGHT = 23;

/** The first four characters of the Book of Changes, read top, bottom, right, left as on a cash coin. */
const INSCRIPTION = [
  { character: '元', x: 50, y: 30 },
  { character: '亨', x: 50, y: 87 },
  { character: '利', x: 78, y: 58 },
  { character: '貞', x: 22, y: 58 },
];

export function CoinFace({ isHeads, size }: { isHeads: boolean; size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0.15" y1="0.1" x2="0.85" y2="0.95">
          <Stop offset="0" stopColor={bronzeColors.highlight} />
          <Stop offset="1" stopColor={bronzeColors.shade} />
        </LinearGradient>
      </Defs>
      <Path
        d={COIN_PATH}
        fillRule="evenodd"
        fill={`url(#${gradientId})`}
        stroke={bronzeColors.shade}
        strokeWidth={1.5}
      />
      <G fill="none" stroke={bronzeColors.engraving} strokeWidth={1.4} opacity={0.75}>
        <Circle cx={50} cy={50} r={43} />
        <Rect x={36} y={36} width={28} height={28} />
        {!isHeads && <Path d={CRESCENTS_PATH} strokeWidth={2.6} strokeLinecap="round" />}
      </G>
      {isHeads &&
        INSCRIPTION.map(({ character, x, y }) => (
          <Text
            key={character}
            x={x}
            y={y}
            textAnchor="middle"
            fontFamily={fontFamilies.chinese}
            fontSize={INSCRIPTION_HEIGHT}
            fill={bronzeColors.engraving}
            stroke={bronzeColors.engraving}
            strokeWidth={0.5}
          >
            {character}
          </Text>
        ))}
    </Svg>
  );
}
