import { z } from 'zod';
import { CAST_METHODS } from './castMethods';

const reminderSchema = z.object({
  mode: z.enum(['off', 'daily', 'weekly']),
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  time: z.iso.time({ precision: -1 }),
  notificationIds: z.array(z.string()),
});

/** A missing or invalid field takes its default without affecting the others. */
const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  castMethod: z.enum(CAST_METHODS).catch('app_coins'),
  // Corruption must not turn the lock off. The owner of the device can always unlock.
  isLockEnabled: z.boolean().default(false).catch(true),
  reminder: reminderSchema.catch({ mode: 'off', weekday: 0, time: '08:00', notificationIds: [] }),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

/** Never throws, so that corrupt preferences cannot keep the journal from opening. */
export function parsePreferences(jsonText: string): Preferences {
  try {
    return preferencesSchema.parse(JSON.parse(jsonText));
  } catch {
    return { ...DEFAULT_PREFERENCES, isLockEnabled: true };
  }
}
