import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCan, useMembers } from '@/hooks/use-snapshot';
import { setAiPermission } from '@/stores/household-settings';

import { SavedSwitch } from './SavedSwitch';

/** A parent's say on whether each under-16 may use the assistant. */
export function ChildPermissions(): ReactNode {
  const { t } = useTranslation();
  const mayDecide = useCan('manageFamily');
  const children = useMembers().filter(({ isUnder16 }) => isUnder16);
  if (!mayDecide || children.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('settings.consent.children')} />
      {children.map(({ id, displayName, hasAiPermission }) => (
        <SavedSwitch
          key={id}
          title={displayName}
          subtitle={t(`settings.consent.${hasAiPermission ? 'childMay' : 'childMayNot'}`)}
          value={hasAiPermission}
          save={(allowed) => setAiPermission(id, allowed)}
        />
      ))}
    </>
  );
}
