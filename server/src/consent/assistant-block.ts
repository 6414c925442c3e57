import type { AssistantBlock } from '@pencilled/core/snapshot';

import { can, toViewer, type Viewer } from '../access';
import type { MemberRow } from '../db/tables/members';
import { isUnder16 } from '../family/members';
import { isSubscribed } from '../household/households';

/** What keeps a member from the assistant: consent comes first, then the subscription. */
export function assistantBlockFor(
  viewer: Viewer,
  family: readonly MemberRow[],
  now: Date,
): AssistantBlock | null {
  const consenting = family.filter((member) => member.aiConsentAt !== null);
  const isParent = (member: MemberRow): boolean =>
    can(toViewer(member, viewer.household, now), 'manageFamily');

  const self = consenting.find((member) => member.id === viewer.id);
  if (!self) return 'needsConsent';
  if (!consenting.some(isParent)) return 'needsParentConsent';
  if (isUnder16(self, viewer.today) && !self.aiPermittedAt) return 'needsParentPermission';
  return isSubscribed(viewer.household, now) ? null : 'needsSubscription';
}
