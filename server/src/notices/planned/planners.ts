import { dueReminders } from './due-reminders';
import { expiryReminders } from './expiry-reminders';
import { morningBriefs } from './morning-brief';
import { subscriptionWarnings } from './subscription-end';
import { weeklyReviews } from './weekly-review';

/** Every zone is a whole number of quarter hours from UTC, so these are on time everywhere. */
export const QUARTER_HOURLY = [morningBriefs, weeklyReviews, expiryReminders, subscriptionWarnings];
export const MINUTELY = [dueReminders];
