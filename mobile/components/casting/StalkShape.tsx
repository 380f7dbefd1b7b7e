import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { bronzeColors } from '@/theme';

/** Stalks differ in length, curve and the position of their nodes. The origin is the stalk's centre. */
const STALK_VARIANTS = [
  { stemPath: 'M0.5-40.5L0-18L0.2 14L-0.3 40.5', nodePath: 'M-1.1-18h2.2M-0.9 14h2.2' },
  { stemPath: 'M-0.7-37.5L0.1-8L0 24L0.3 40', nodePath: 'M-1-8h2.2M-1.1 24h2.2' },
  { stemPath: 'M0-39.5L0.4-27L-0.2 3L0.2 39', nodePath: 'M-0.7-27h2.2M-1.3 3h2.2' },
  { stemPath: 'M0.8-36.5L-0.1-13L0 19L-0.4 40.5', nodePath: 'M-1.2-13h2.2M-1.1 19h2.2' },
  { stemPath: 'M-0.5-39L0.2-23L0 8L0.4 39.5', nodePath: 'M-0.9-23h2.2M-1.1 8h2.2' },
];

/** One dried yarrow stalk, for use inside an `Svg`. `index` selects its shape. */
export function StalkShape({ index }: { index: number }): ReactElement {
  const { stemPath, nodePath } = STALK_VARIANTS[index % STALK_VARIANTS.length];
  return (
    <>
      <Path d={stemPath} fill="none" stroke={bronzeColors.shade} strokeWidth={2.7} strokeLinecap="round" />
      <Path d={stemPath} fill="none" stroke={bronzeColors.highlight} strokeWidth={1.2} strokeLinecap="round" />
      <Path d={nodePath} stroke={bronzeColors.engraving} strokeOpacity={0.7} strokeWidth={0.9} strokeLinecap="round" />
    </>
  );
}
