import { z } from 'zod';

import { MAX_LINE_CHARACTERS, MAX_NAME_CHARACTERS } from './limits';

export const idSchema = z.uuid();
export const idParams = z.object({ id: idSchema });

export const daySchema = z.iso.date().refine((day) => day >= '1900' && day < '2200');
export const timeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso.datetime();

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_CHARACTERS);
export const lineSchema = z.string().trim().max(MAX_LINE_CHARACTERS);

export const LANGUAGES = ['en', 'ru'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(MAX_NAME_CHARACTERS).refine(isTimeZone);

/** Both ends are included. */
export const dayRangeSchema = z.object({ from: daySchema, to: daySchema });
export type DayRange = z.infer<typeof dayRangeSchema>;

/** The answer of a route that has nothing to return. */
export const nothingSchema = z.void();
