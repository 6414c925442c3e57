import { z } from 'zod';

import { idSchema, instantSchema, languageSchema, nameSchema, timeZoneSchema } from './fields';

export const householdFieldsSchema = z.object({
  name: nameSchema,
  language: languageSchema,
  timeZone: timeZoneSchema,
});
export type HouseholdFields = z.infer<typeof householdFieldsSchema>;

export const householdSchema = householdFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  subscriptionActive: z.boolean(),
  subscriptionExpiresAt: instantSchema,
  /** Who runs the AI model that consent is asked for, or null when nothing leaves the server. */
  modelProvider: z.string().nullable(),
});
export type Household = z.infer<typeof householdSchema>;

export const calendarExportSchema = z.object({ ics: z.string() });
export type CalendarExport = z.infer<typeof calendarExportSchema>;
