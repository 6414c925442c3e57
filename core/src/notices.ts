import { z } from 'zod';

import { addDays, type Day, mondayOf } from './days';
import { type DayRange, idSchema, instantSchema } from './fields';

export const MORNING_BRIEF_TIME = '07:30';
export const WEEKLY_REVIEW_TIME = '19:00';

/** The Monday to Sunday that follows a day's own week. */
export function weekAfter(day: Day): DayRange {
  const monday = addDays(mondayOf(day), 7);
  return { from: monday, to: addDays(monday, 6) };
}

/** It shows on a locked screen, so it holds no source phrase, document number or private text. */
export const noticeSchema = z.object({
  /** The same whenever the notice is listed, which is what makes it show once. */
  key: z.string(),
  at: instantSchema,
  title: z.string(),
  body: z.string(),
  /** What a tap opens. */
  link: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesSchema = z.array(noticeSchema);

const SIGN_IN_PREFIX = 'sign-in:';

export function signInKey(deviceId: string): string {
  return SIGN_IN_PREFIX + deviceId;
}

export function isSignInNotice({ key }: Notice): boolean {
  return key.startsWith(SIGN_IN_PREFIX);
}

/** A device's push token is its own id. */
export const pushRegistrationSchema = z.object({ token: idSchema });

export const briefChoicesSchema = z
  .object({ wantsMorningBrief: z.boolean(), wantsWeeklyReview: z.boolean() })
  .partial()
  .refine((choices) => Object.keys(choices).length > 0);
export type BriefChoices = z.infer<typeof briefChoicesSchema>;
