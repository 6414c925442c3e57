import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnePage } from '@/components/pages/OnePage';
import { Icon } from '@/components/ui/Icon';
import { PageHeading } from '@/components/ui/PageHeading';
import { Row } from '@/components/ui/Row';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { SECTIONS, SECTIONS_UNDER_MORE } from '@/constants/sections';
import { useSections } from '@/hooks/use-sections';
import { useMember, useSnapshot } from '@/hooks/use-snapshot';
import { goTo } from '@/stores/navigation-store';
import { joinDetails } from '@/utils/names';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const sections = useSections();
  const householdName = useSnapshot(({ household }) => household.name);
  const me = useMember(useSnapshot((snapshot) => snapshot.me.id));

  return (
    <OnePage title={t('common.tabs.more')}>
      <RuledScroll>
        <PageHeading
          title={householdName}
          subtitle={me && joinDetails(me.displayName, t(`common.roles.${me.role}`))}
        />
        {SECTIONS_UNDER_MORE.filter((section) => sections.includes(section)).map((section) => (
          <Row
            key={section}
            icon={SECTIONS[section].icon}
            title={t(`common.more.${section}.title`)}
            subtitle={t(`common.more.${section}.text`)}
            trailing={<Icon name="chevron-right" />}
            onPress={() => goTo(section)}
          />
        ))}
      </RuledScroll>
    </OnePage>
  );
}
