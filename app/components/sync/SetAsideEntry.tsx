import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useReasonText } from '@/hooks/use-reason-text';
import { useRetry } from '@/hooks/use-retry';
import { themedStyles } from '@/hooks/use-theme';
import type { OutboxEntry } from '@/services/outbox-entries';
import { discardEntries } from '@/stores/outbox-queue';
import { retryEntry } from '@/stores/outbox-store';
import { showFailure } from '@/stores/toast-store';

import { RecordSummary } from './RecordSummary';
import { WriteSummary } from './WriteSummary';

/** A write with all of its text. What a retry would replace or double is shown too. */
export function SetAsideEntry({ entry }: { readonly entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reasonOf = useReasonText();
  const { write, label, rival } = useRetry(entry);

  return (
    <View style={styles.entry}>
      <Banner tone="warning" icon="alert-outline" text={reasonOf(entry)} />
      <Text variant="capitals" tone="muted">
        {t(`sync.setAside.kinds.${write.kind}`)}
      </Text>
      <WriteSummary write={write} title={entry.title || t('sync.untitled')} />
      {rival && (
        <View style={styles.rival}>
          <Text variant="capitals" tone="muted">
            {t('sync.setAside.savedNow')}
          </Text>
          <RecordSummary record={rival} />
        </View>
      )}
      <ButtonRow>
        <Button
          kind="danger"
          label={t('sync.setAside.discard')}
          goesAway
          onPress={() => discardEntries([entry]).catch(showFailure)}
          style={styles.button}
        />
        <Button
          label={label}
          goesAway
          onPress={() => retryEntry(entry, write).catch(showFailure)}
          style={styles.button}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  entry: { gap: 12 },
  rival: { gap: 4, padding: 12, borderRadius: RADIUS.page, backgroundColor: colours.desk },
  button: { flexGrow: 1 },
}));
