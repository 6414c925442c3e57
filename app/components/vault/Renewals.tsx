import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/Block';
import { Notice } from '@/components/ui/Notice';
import { PageHeading } from '@/components/ui/PageHeading';
import { RuledList } from '@/components/ui/RuledList';
import { Text } from '@/components/ui/Text';
import { useFormatDay, useToday } from '@/hooks/use-days';
import { useSnapshot } from '@/hooks/use-snapshot';
import { isExpiringSoon } from '@/utils/time-left';

import { ExpiryRow } from './ExpiryRow';

const DAYS_AHEAD = 365;

/** The right-hand page while no document is open: what runs out within a year, soonest first. */
export function Renewals(): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const today = useToday();
  const expiries = useSnapshot((snapshot) => snapshot.expiries);
  const due = expiries.filter(({ expiresOn }) => isExpiringSoon(expiresOn, today, DAYS_AHEAD));
  const about = t('vault.about.text');
  if (due.length === 0) {
    return <Notice icon="shield-lock-outline" title={t('vault.about.title')} text={about} />;
  }

  return (
    <RuledList
      data={due}
      ListHeaderComponent={
        <PageHeading title={t('vault.renewals.title')} subtitle={t('vault.renewals.span')} />
      }
      renderItem={({ item }) => (
        <ExpiryRow expiry={item} subtitle={formatDay(item.expiresOn, 'date')} />
      )}
      footer={
        <Block>
          <Text variant="secondary" tone="muted">
            {about}
          </Text>
        </Block>
      }
    />
  );
}
