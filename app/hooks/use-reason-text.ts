import { useTranslation } from 'react-i18next';

import type { OutboxEntry } from '@/services/outbox-entries';

/** Why the server did not take a write. Whoever decided a card first may have left since. */
export function useReasonText(): (entry: OutboxEntry) => string {
  const { t } = useTranslation();
  return ({ reason }) => {
    const replace = { name: t('common.formerMember'), ...reason?.details };
    return t(`errors.${reason?.code ?? 'unexpected'}`, { replace });
  };
}
