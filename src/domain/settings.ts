import * as v from 'valibot';

export const LANGUAGES = ['en', 'de', 'fr', 'es', 'nb'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  tutorialDone: v.boolean(),
  portraitLock: v.boolean(),
  theme: v.picklist(THEME_SETTINGS),
  language: v.picklist(['system', ...LANGUAGES]),
  lastBackupAt: v.nullable(v.number()),
});

export type Language = (typeof LANGUAGES)[number];
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  tutorialDone: false,
  portraitLock: false,
  theme: 'system',
  language: 'system',
  lastBackupAt: null,
};
