import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useBrief } from '@/hooks/use-brief';
import { useSubscription } from '@/hooks/use-subscription';
import { useTwoPages } from '@/hooks/use-two-pages';

/** Today's way into the briefs. One that has nothing to tell is left out. */
export function BriefRows(): ReactNode {
  const { t } = useTranslation();
  const { selectedId, select } = useTwoPages();
  const { isActive } = useSubscription();
  const briefs = [
    { kind: 'morning', icon: 'weather-sunset-up', ...useBrief('morning') } as const,
    { kind: 'week', icon: 'calendar-arrow-right', ...useBrief('week') } as const,
  ].filter(({ occurrences }) => occurrences.length > 0);
  if (!isActive || briefs.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('settings.briefs.label')} />
      {briefs.map(({ kind, icon, summary }) => (
        <Row
          key={kind}
          icon={icon}
          title={t(`settings.briefs.${kind}.title`)}
          subtitle={summary}
          trailing={<Icon name="chevron-right" />}
          isSelected={selectedId === `brief:${kind}`}
          onPress={() => select(`brief:${kind}`)}
        />
      ))}
    </>
  );
}
