import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedBanner } from '@/components/lock/LockedBanner';
import { Block } from '@/components/ui/Block';
import { Pending } from '@/components/ui/Pending';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useChildReminders } from '@/hooks/use-private-reminders';
import { useCan, useMember } from '@/hooks/use-snapshot';
import { useLock } from '@/stores/lock-store';

import { ReminderRow } from './ReminderRow';

interface Props {
  readonly childId: string;
}

function UnlockedRows({ childId }: Props): ReactNode {
  const { t } = useTranslation();
  const name = useMember(childId)?.displayName;
  const query = useChildReminders(childId);

  if (!query.data) return <Pending query={query} />;
  return (
    <>
      {query.data.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
      <Block>
        <Text variant="secondary" tone="muted">
          {t(query.data.length > 0 ? 'reminders.child.readOnly' : 'reminders.child.none', { name })}
        </Text>
      </Block>
    </>
  );
}

/** A group on a child's page, which a parent unlocks and reads. */
export function ChildReminders({ childId }: Props): ReactNode {
  const { t } = useTranslation();
  const canRead = useCan('readChildReminders');
  const isUnlocked = useLock((lock) => lock.isUnlocked);

  if (!canRead) return null;
  return (
    <>
      <SectionLabel label={t('reminders.title')} />
      {isUnlocked ? (
        <UnlockedRows childId={childId} />
      ) : (
        <LockedBanner text={t('reminders.child.locked')} />
      )}
    </>
  );
}
