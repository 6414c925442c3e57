import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import { themedStyles } from '@/hooks/use-theme';

import { Text } from './Text';

/** A source phrase under the highlighter. The letter's own line breaks are not kept. */
export function Quote({ phrase }: { readonly phrase: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Text variant="secondary" style={styles.quote}>
      {t('common.quote.open')}
      <NativeText style={styles.highlighted}>{phrase.replace(/\s+/g, ' ')}</NativeText>
      {t('common.quote.close')}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  quote: { fontStyle: 'italic', lineHeight: 22 },
  highlighted: { backgroundColor: colours.highlighter },
}));
