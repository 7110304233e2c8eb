import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';
import type {KeyValuePort} from '@/services/ports/storage';
import {ACCENT_NAMES} from '@/theme/colors';

const SETTINGS_KEY = 'settings';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  accent: z.enum(ACCENT_NAMES).catch('coral'),
  snapCanvas: z.boolean().catch(true),
  snapTimeline: z.boolean().catch(true),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Loads synchronously, so the first render has the stored theme. `setState` persists. */
export function createSettingsStore(
  keyValue: KeyValuePort,
): StoreApi<Settings> {
  const store = createStore(() =>
    settingsSchema.parse(JSON.parse(keyValue.getString(SETTINGS_KEY) ?? '{}')),
  );
  store.subscribe(settings =>
    keyValue.setString(SETTINGS_KEY, JSON.stringify(settings)),
  );
  return store;
}
