import { capitalise } from '@pencilled/core/day-words';
import type { DocumentDraft } from '@pencilled/core/documents';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/utils/names';

import { useFormatDay } from './use-days';
import { useMembers } from './use-snapshot';

interface DocumentWords {
  /** "Passport", or what the family called it. */
  name(document: Pick<DocumentDraft, 'type' | 'title'>): string;
  /** "Leo’s passport". */
  owned(document: Pick<DocumentDraft, 'type' | 'memberId'>): string;
  /** "United Kingdom · to 5 Apr 2027". */
  summary(document: Pick<DocumentDraft, 'country' | 'expiresOn'>): string;
}

export function useDocumentWords(): DocumentWords {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const members = useMembers();

  return {
    name: ({ type, title }) => title || t(`vault.types.${type}`),
    owned({ type, memberId }) {
      const name = members.find(({ id }) => id === memberId)?.displayName;
      return name ? t(`vault.owned.${type}`, { name }) : t(`vault.types.${type}`);
    },
    summary({ country, expiresOn }) {
      const until = expiresOn
        ? t('vault.until', { date: formatDay(expiresOn, 'date') })
        : t('vault.neverExpires').toLowerCase();
      return capitalise(joinDetails(country, until));
    },
  };
}
