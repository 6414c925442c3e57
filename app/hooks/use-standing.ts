import { ageOn, type Member } from '@pencilled/core/members';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/utils/names';

import { useToday } from './use-days';
import { useSnapshot } from './use-snapshot';

/** "Parent · owner", or "Child · 7 years old". */
export function useStanding(member: Member): string {
  const { t } = useTranslation();
  const today = useToday();
  const isOwner = useSnapshot(({ household }) => household.ownerId === member.id);

  return joinDetails(
    t(`common.roles.${member.role}`),
    isOwner && t('family.member.owner'),
    member.birthDate && t('family.member.age', { count: ageOn(today, member.birthDate) }),
  );
}
