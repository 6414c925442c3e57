import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutboxEntries, useWaitingCount } from '@/hooks/use-outbox';
import { useReasonText } from '@/hooks/use-reason-text';
import { discardEntries } from '@/stores/outbox-queue';
import { useSync } from '@/stores/sync-store';
import { showFailure } from '@/stores/toast-store';
import { joinDetails } from '@/utils/names';

import { SetAsideSheet } from './SetAsideSheet';
import { SyncStrip } from './SyncStrip';

function ConnectionStrip(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useSync((state) => state.isOnline);
  const count = useWaitingCount();
  const hasFailed = useSync(({ failure }) => failure !== undefined && failure.code !== 'offline');
  if (isOnline && !hasFailed && count === 0) return null;

  const detail = count > 0 ? t('sync.waiting', { count }) : t('sync.showingSaved');
  return (
    <SyncStrip
      tone="accent"
      icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
      text={joinDetails(
        isOnline ? count === 0 && t('sync.notRefreshed') : t('sync.offline'),
        detail,
      )}
    />
  );
}

/** Writes that were refused for one reason, such as a whole letter's cards, are told as one. */
function RefusalStrip(): ReactNode {
  const { t } = useTranslation();
  const reasonOf = useReasonText();
  const refused = useOutboxEntries('refused');
  const [first] = refused;
  if (!first) return null;

  const alike = refused.filter((entry) => reasonOf(entry) === reasonOf(first));
  const titles = new Set(alike.map(({ title }) => title || t('sync.untitled')));
  return (
    <SyncStrip
      tone="danger"
      icon="alert-circle-outline"
      title={t('sync.refused', { title: [...titles].join(', ') })}
      text={reasonOf(first)}
      action={{ label: t('sync.dismiss'), onPress: () => discardEntries(alike).catch(showFailure) }}
    />
  );
}

function SetAsideStrip(): ReactNode {
  const { t } = useTranslation();
  const entries = useOutboxEntries('setAside');
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && entries.length === 0) setIsOpen(false);
  if (entries.length === 0) return null;

  return (
    <>
      <SyncStrip
        tone="warning"
        icon="alert-outline"
        text={t('sync.setAside.count', { count: entries.length })}
        action={{ label: t('sync.setAside.review'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <SetAsideSheet entries={entries} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Stands under every section, and draws nothing while all is well. */
export function SyncStatus(): ReactNode {
  return (
    <>
      <RefusalStrip />
      <SetAsideStrip />
      <ConnectionStrip />
    </>
  );
}
