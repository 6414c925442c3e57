import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Points } from '@/components/gate/Points';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { exportCalendar } from '@/stores/calendar-export';

import { TopicPage } from './TopicPage';

export function ExportTopic(): ReactNode {
  const { t } = useTranslation();
  const exporting = useMutation({ mutationFn: exportCalendar });

  return (
    <TopicPage name="export">
      <Block>
        <Points
          points={[
            { icon: 'calendar-multiple', ...t('settings.export.holds', { returnObjects: true }) },
            { icon: 'eye-off-outline', ...t('settings.export.lacks', { returnObjects: true }) },
            { icon: 'lock-open-outline', ...t('settings.export.open', { returnObjects: true }) },
          ]}
        />
        <FailureBanner error={exporting.error} />
        <ButtonRow>
          <Button
            icon="export-variant"
            label={t('settings.export.start')}
            isBusy={exporting.isPending}
            onPress={exporting.mutate}
          />
        </ButtonRow>
      </Block>
    </TopicPage>
  );
}
