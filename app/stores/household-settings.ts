import { nothingSchema } from '@pencilled/core/fields';
import { type HouseholdFields, householdFieldsSchema } from '@pencilled/core/households';
import type { BriefChoices } from '@pencilled/core/notices';

import { api } from '@/services/api';

import { sync } from './sync-store';

/** Settings skip the outbox: one that looks changed, such as consent, must be in force. */
async function save(path: string, body: object): Promise<void> {
  await api.put(path, nothingSchema, body);
  await sync();
}

export function setConsent(agreed: boolean): Promise<void> {
  return save('/consent', { agreed });
}

export function setAiPermission(childId: string, allowed: boolean): Promise<void> {
  return save(`/members/${childId}/ai-permission`, { allowed });
}

export function chooseBriefs(choices: BriefChoices): Promise<void> {
  return save('/briefs', choices);
}

/** Only what was changed is sent, so that one parent's new name does not undo the other's zone. */
export function editHousehold(before: HouseholdFields, after: HouseholdFields): Promise<void> {
  const changed = householdFieldsSchema.keyof().options.filter((key) => before[key] !== after[key]);
  return save('/household', Object.fromEntries(changed.map((key) => [key, after[key]])));
}
