import { useTranslation } from 'react-i18next';

const RECORD_KINDS = ['event', 'card', 'cards', 'reminder', 'brief'] as const;

/** The header over a selected record: what kind of thing it is. */
export function useRecordTitle(selectedId: string | null): string {
  const { t } = useTranslation();
  const kind = RECORD_KINDS.find((each) => each === selectedId?.split(':')[0]);
  return t(`calendar.records.${kind ?? 'event'}`);
}
