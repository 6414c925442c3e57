import type { Action } from '@pencilled/core/actions';
import type { ComponentType } from 'react';

import { LeavingTopic } from '@/components/account/LeavingTopic';
import { RecoveryTopic } from '@/components/account/RecoveryTopic';
import type { IconName } from '@/components/ui/Icon';
import type { TopicName } from '@/hooks/use-topic-summaries';

import { AppearanceTopic } from './AppearanceTopic';
import { AssistantTopic } from './AssistantTopic';
import { CalendarTopic } from './CalendarTopic';
import { ExportTopic } from './ExportTopic';
import { HouseholdTopic } from './HouseholdTopic';
import { NoticesTopic } from './NoticesTopic';
import { PrivacyTopic } from './PrivacyTopic';
import { SubscriptionTopic } from './SubscriptionTopic';

export const TOPIC_GROUPS = ['family', 'you', 'data'] as const;

export interface Topic {
  readonly name: TopicName;
  readonly group: (typeof TOPIC_GROUPS)[number];
  readonly icon: IconName;
  readonly Page: ComponentType;
  /** What a member must be allowed to do to have it. Left out, everyone has it. */
  readonly action?: Action;
}

export const FIRST_TOPIC: Topic = {
  name: 'household',
  group: 'family',
  icon: 'home',
  Page: HouseholdTopic,
};

export const TOPICS: readonly Topic[] = [
  FIRST_TOPIC,
  { name: 'assistant', group: 'family', icon: 'forum', Page: AssistantTopic },
  {
    name: 'subscription',
    group: 'family',
    icon: 'card-account-details-star',
    Page: SubscriptionTopic,
    action: 'manageSubscription',
  },
  { name: 'notices', group: 'you', icon: 'bell', Page: NoticesTopic },
  { name: 'appearance', group: 'you', icon: 'palette', Page: AppearanceTopic },
  { name: 'calendar', group: 'you', icon: 'calendar-sync', Page: CalendarTopic },
  { name: 'recovery', group: 'data', icon: 'key-variant', Page: RecoveryTopic },
  {
    name: 'export',
    group: 'data',
    icon: 'calendar-export',
    Page: ExportTopic,
    action: 'exportCalendar',
  },
  { name: 'privacy', group: 'data', icon: 'shield-check', Page: PrivacyTopic },
  { name: 'leaving', group: 'data', icon: 'logout', Page: LeavingTopic },
];
