import type { AssistantBlock } from '@pencilled/core/snapshot';

import { can, toViewer, type Viewer } from '../access';
import type { Context } from '../context';
import type { MemberRow } from '../db/tables/members';
import { isUnder16 } from '../family/members';
import { isSubscribed } from '../household/households';

/** Consent is given to one provider, so everyone is asked again when the operator changes it. */
export function hasConsented({ modelProvider }: Context, member?: MemberRow): boolean {
  return Boolean(member?.aiConsentAt) && member?.aiConsentTo === modelProvider;
}

/** What keeps a member from the assistant: consent comes first, then the subscription. */
export function assistantBlockFor(
  context: Context,
  viewer: Viewer,
  family: readonly MemberRow[],
): AssistantBlock | null {
  const now = context.clock.now();
  const consenting = family.filter((member) => hasConsented(context, member));
  const isParent = (member: MemberRow): boolean =>
    can(toViewer(member, viewer.household, now), 'manageFamily');

  const self = consenting.find((member) => member.id === viewer.id);
  if (!self) return 'needsConsent';
  if (!consenting.some(isParent)) return 'needsParentConsent';
  if (isUnder16(self, viewer.today) && !self.aiPermittedAt) return 'needsParentPermission';
  return isSubscribed(viewer.household, now) ? null : 'needsSubscription';
}
