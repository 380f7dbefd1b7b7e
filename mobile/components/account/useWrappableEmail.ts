import { useIsStackedLayout } from '@/theme';

const ZERO_WIDTH_SPACE = '\u200B';

/** With large text an address is wider than the screen, so it breaks before the "@" instead of inside a word. */
export function useWrappableEmail(email: string): string {
  return useIsStackedLayout() ? email.replace('@', `${ZERO_WIDTH_SPACE}@`) : email;
}
