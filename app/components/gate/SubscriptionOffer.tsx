import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Points } from './Points';

/** What a subscription gives, and what works without one. */
export function SubscriptionOffer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Points
      points={[
        { icon: 'email-open-outline', ...t('settings.offer.letters', { returnObjects: true }) },
        { icon: 'forum-outline', ...t('settings.offer.chat', { returnObjects: true }) },
        { icon: 'weather-sunset-up', ...t('settings.offer.briefs', { returnObjects: true }) },
        { icon: 'home-heart', ...t('settings.offer.family', { returnObjects: true }) },
      ]}
    />
  );
}
