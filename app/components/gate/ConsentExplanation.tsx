import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '@/hooks/use-snapshot';

import { Points } from './Points';

/** What is sent to the AI model, and to whom. It stands wherever consent is asked for. */
export function ConsentExplanation(): ReactNode {
  const { t } = useTranslation();
  const provider = useSnapshot(({ household }) => household.modelProvider);
  const recipient = provider
    ? t('settings.consent.whom.external', { provider })
    : t('settings.consent.whom.ownServer');

  return (
    <Points
      points={[
        { icon: 'cloud-upload-outline', title: t('settings.consent.whom.title'), text: recipient },
        { icon: 'email-outline', ...t('settings.consent.sent', { returnObjects: true }) },
        { icon: 'shield-lock-outline', ...t('settings.consent.kept', { returnObjects: true }) },
        { icon: 'pencil-outline', ...t('settings.consent.control', { returnObjects: true }) },
      ]}
    />
  );
}
