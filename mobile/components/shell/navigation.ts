// `router.navigate` pushes a screen unless the same path is already on top. Back therefore retraces every step,
// and a double tap opens one screen.
import { router } from 'expo-router';

export function openReading(readingId: string): void {
  router.navigate(`/reading/${readingId}`);
}

/** Opens a reading directly above the Diary, closing the screens that created it. */
export function openCreatedReading(readingId: string): void {
  router.dismissTo('/');
  openReading(readingId);
}

export function openHexagram(hexagramNumber: number): void {
  router.navigate(`/hexagram/${hexagramNumber}`);
}

export function openHexagramLine(hexagramNumber: number, position: number): void {
  router.navigate(`/hexagram/${hexagramNumber}/line/${position}`);
}
