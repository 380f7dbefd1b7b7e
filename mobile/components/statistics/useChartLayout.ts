import { useWindowDimensions } from 'react-native';
import { spacing, textStyles } from '@/theme';

/** An upper bound for a digit or an average lowercase letter of the system font, in ems. */
const CHARACTER_WIDTH = 0.64;

interface ChartLayout {
  /** The width inside a full-width card. */
  chartWidth: number;
  /** Returns the width that the longest of `texts` needs as `ChartText`, at the system text size. */
  estimateTextWidth(texts: string[]): number;
}

/** Derives sizes from the window instead of `onLayout`, so that a chart does not shift after its first frame. */
export function useChartLayout(): ChartLayout {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = CHARACTER_WIDTH * textStyles.detail.fontSize * fontScale;
  return {
    // The screen and the card each have `spacing.lg` of padding on both sides.
    chartWidth: Math.floor(width) - 4 * spacing.lg,
    estimateTextWidth: (texts) => Math.ceil(characterWidth * Math.max(...texts.map((text) => text.length))),
  };
}
