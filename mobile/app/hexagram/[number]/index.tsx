import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HexagramScreen } from '@/components/hexagrams/HexagramScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findHexagram } from '@/domain/hexagrams';

export default function HexagramRoute(): ReactElement {
  const hexagram = findHexagram(useLocalSearchParams<{ number: string }>().number);
  return hexagram ? <HexagramScreen hexagram={hexagram} /> : <NotFoundScreen />;
}
