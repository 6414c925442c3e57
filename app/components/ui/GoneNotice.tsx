import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Stands in for a selected record that was deleted, or that this member may no longer see. */
export function GoneNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice icon="eraser" title={t('common.gone.title')} text={t('common.gone.text')} />;
}
