import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HexagramReadingsScreen } from '@/components/hexagrams/HexagramReadingsScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findHexagram } from '@/domain/hexagrams';

export default function HexagramReadingsRoute(): ReactElement {
  const hexagram = findHexagram(useLocalSearchParams<{ number: string }>().number);
  return hexagram ? <HexagramReadingsScreen hexagram={hexagram} /> : <NotFoundScreen />;
}
