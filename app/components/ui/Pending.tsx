import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColours } from '@/hooks/use-theme';
import { failureText, toFailure } from '@/utils/failure';

import { GoneNotice } from './GoneNotice';
import { Notice } from './Notice';

interface Props {
  readonly query: { readonly error: unknown; readonly refetch: () => unknown };
}

/** Fills a page whose data is not here: it is loading, gone, out of reach or refused. */
export function Pending({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColours();
  if (!query.error) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={accent} style={styles.spinner} />
    );
  }

  const { code } = toFailure(query.error);
  if (code === 'notFound' || code === 'invalidInput') return <GoneNotice />;
  return (
    <Notice
      icon={code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(code === 'offline' ? 'common.needsConnection' : 'common.loadFailed')}
      text={failureText(query.error)}
      action={{ label: t('common.retry'), kind: 'outline', onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 32 } });
