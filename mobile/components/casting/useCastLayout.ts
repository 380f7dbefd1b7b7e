import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsStackedLayout } from '@/theme';

// Heights in points inside the safe area, at the default text size.
const MIN_REGULAR_HEIGHT = 720;
/** The header, the footer, and the compact layout's text and spacing. */
const FIXED_HEIGHT = 325;
/** The six slots and the taller of the two animations, at full size. */
const SCALABLE_HEIGHT = 356;
const MIN_SCALE = 0.5;

interface CastLayout {
  /** Whether the text and the spacing are reduced. */
  isCompact: boolean;
  /** The size of the slots and the animation; 1 is full size. */
  scale: number;
}

/** Sizes the Cast screen so that a short phone shows all of it without scrolling. */
export function useCastLayout(): CastLayout {
  const insets = useSafeAreaInsets();
  const isStacked = useIsStackedLayout();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  return {
    isCompact: isStacked || safeHeight < MIN_REGULAR_HEIGHT,
    scale: Math.min(1, Math.max(MIN_SCALE, (safeHeight - FIXED_HEIGHT) / SCALABLE_HEIGHT)),
  };
}
