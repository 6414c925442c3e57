import type { HouseholdFields } from '@pencilled/core/households';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLanguage, useWallClock } from '@/hooks/use-days';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { cityOfZone } from '@/utils/cities';

import { HouseholdSheet } from './HouseholdSheet';
import { TopicPage } from './TopicPage';

export function HouseholdTopic(): ReactNode {
  const { t } = useTranslation();
  const { name, language, timeZone } = useSnapshot(({ household }) => household);
  const city = cityOfZone(timeZone, useLanguage());
  const { time } = useWallClock();
  const mayEdit = useCan('manageFamily');
  const [edited, setEdited] = useState<HouseholdFields>();

  return (
    <TopicPage name="household">
      <Row icon="home-outline" title={name} subtitle={t('account.create.name')} />
      <Row
        icon="translate"
        title={t(`settings.languages.${language}`)}
        subtitle={t('settings.household.languageUse')}
      />
      <Row icon="earth" title={city} subtitle={t('settings.household.zoneUse', { time })} />
      <Block>
        {mayEdit ? (
          <ButtonRow>
            <Button
              kind="outline"
              icon="pencil"
              label={t('common.edit')}
              onPress={() => setEdited({ name, language, timeZone })}
            />
          </ButtonRow>
        ) : (
          <Text variant="secondary" tone="muted">
            {t('settings.household.parentsOnly')}
          </Text>
        )}
      </Block>
      {edited && <HouseholdSheet initial={edited} onClose={() => setEdited(undefined)} />}
    </TopicPage>
  );
}
