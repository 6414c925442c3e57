import type { Day } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/use-days';
import { timeLeft } from '@/utils/time-left';

export function ExpiryBadge({ expiresOn }: { readonly expiresOn: Day | null }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (!expiresOn) return null;

  const { unit, count, tone } = timeLeft(expiresOn, today);
  return <Badge tone={tone} label={t(`vault.left.${unit}`, { count })} />;
}
