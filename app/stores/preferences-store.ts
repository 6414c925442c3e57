import { languageSchema } from '@pencilled/core/fields';
import { z } from 'zod';
import { create } from 'zustand';

import { i18n } from '@/config/i18n';
import { services } from '@/services/device/services';
import { storedValue } from '@/services/storage';

const preferencesSchema = z.object({
  language: z.enum(['system', ...languageSchema.options]),
  theme: z.enum(['system', 'light', 'dark']),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULTS: Preferences = { language: 'system', theme: 'system' };
const stored = storedValue('preferences', preferencesSchema);

/** This phone's own choices. They outlive a sign-out. */
export const usePreferences = create<Preferences>(() => DEFAULTS);

async function apply(preferences: Preferences): Promise<void> {
  usePreferences.setState(preferences);
  const { language } = preferences;
  await i18n.changeLanguage(language === 'system' ? services().phone.language() : language);
}

export async function loadPreferences(): Promise<void> {
  await apply((await stored.load()) ?? DEFAULTS);
}

export async function changePreferences(change: Partial<Preferences>): Promise<void> {
  await apply({ ...usePreferences.getState(), ...change });
  await stored.save(usePreferences.getState());
}
