import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LineScreen } from '@/components/hexagrams/LineScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findHexagram } from '@/domain/hexagrams';

export default function LineRoute(): ReactElement {
  const { number, position } = useLocalSearchParams<{ number: string; position: string }>();
  const hexagram = findHexagram(number);
  if (!hexagram || !/^[1-6]$/.test(position)) return <NotFoundScreen />;
  return <LineScreen hexagram={hexagram} position={Number(position)} />;
}
