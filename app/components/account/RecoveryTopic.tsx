import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PageHeading } from '@/components/ui/PageHeading';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useSnapshot } from '@/hooks/use-snapshot';

import { Devices } from './Devices';
import { NewRecoveryCodeSheet } from './NewRecoveryCodeSheet';

export function RecoveryTopic(): ReactNode {
  const { t } = useTranslation();
  const hasSaved = useSnapshot(({ me }) => me.hasSavedRecoveryCode);
  const [isMakingCode, setIsMakingCode] = useState(false);

  return (
    <RuledScroll>
      <PageHeading title={t('account.recovery.title')} />
      <Block>
        <Text>{t('account.recovery.purpose')}</Text>
        {hasSaved ? (
          <Banner tone="good" icon="check-circle-outline" text={t('account.recovery.isSaved')} />
        ) : (
          <Banner tone="warning" icon="key-outline" text={t('account.recovery.isNotSaved')} />
        )}
        <ButtonRow>
          <Button
            kind={hasSaved ? 'outline' : 'primary'}
            icon="key-plus"
            label={t('account.recovery.new')}
            onPress={() => setIsMakingCode(true)}
          />
        </ButtonRow>
      </Block>
      <SectionLabel label={t('account.devices.title')} />
      <Devices />
      {isMakingCode && <NewRecoveryCodeSheet onClose={() => setIsMakingCode(false)} />}
    </RuledScroll>
  );
}
