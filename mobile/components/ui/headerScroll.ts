import { createContext, use, useEffect } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The scroll offset at which most of a large title is behind the header. */
const SCROLL_THRESHOLD = 24;

export const HeaderScrollContext = createContext<(isScrolled: boolean) => void>(() => undefined);

/** Returns the `onScroll` handler for the scroll view inside a `Screen`, whose header follows it. */
export function useHeaderScrollHandler(): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const setIsScrolled = use(HeaderScrollContext);
  useEffect(() => () => setIsScrolled(false), [setIsScrolled]);
  return (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_THRESHOLD);
}
