import { router } from 'expo-router';

export function openReading(readingId: string): void {
  router.push(`/reading/${readingId}`, { dangerouslySingular: true });
}

/** Opens a reading directly above the Diary, closing the screens that created it. */
export function openCreatedReading(readingId: string): void {
  router.dismissTo('/');
  openReading(readingId);
}

export function openHexagram(hexagramNumber: number): void {
  router.navigate(`/hexagram/${hexagramNumber}`);
}
