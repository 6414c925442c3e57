import { MAX_LINE_CHARACTERS } from '@pencilled/core/limits';
import { fieldsOfOccurrence, type Occurrence } from '@pencilled/core/occurrences';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AudienceAvatars } from '@/components/calendar/AudienceAvatars';
import { TextField } from '@/components/form/TextField';
import { Block } from '@/components/ui/Block';
import { Row } from '@/components/ui/Row';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { ROW_HEIGHT } from '@/constants/theme';
import { useAudience } from '@/hooks/use-audience';
import { useEventSearch } from '@/hooks/use-event-search';
import { useEventWords } from '@/hooks/use-event-words';
import { joinDetails } from '@/utils/names';
import { eventRecordId } from '@/utils/record-ids';

interface Props {
  readonly onSelect: (selectedId: string) => void;
  readonly onClose: () => void;
}

export function SearchSheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useEventWords();
  const audienceOf = useAudience();
  const [typed, setTyped] = useState('');
  const { found, status } = useEventSearch(typed);

  function open({ event, date }: Occurrence): void {
    onClose();
    onSelect(eventRecordId(event.id, date));
  }

  function remark(): string {
    if (typed.trim() === '') return t('calendar.search.hint');
    if (status === 'failed') return t('calendar.search.offline');
    return status === 'done' && found.length === 0 ? t('calendar.search.nothing') : '';
  }

  return (
    <SheetFrame title={t('calendar.search.title')} onClose={onClose}>
      <Block>
        <TextField
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_LINE_CHARACTERS}
          label={t('calendar.search.label')}
          value={typed}
          onChangeText={setTyped}
        />
      </Block>
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => (
          <Row
            icon={item.event.rrule ? 'repeat' : 'calendar-blank-outline'}
            title={item.event.title}
            subtitle={joinDetails(words.when(fieldsOfOccurrence(item)), item.event.place)}
            trailing={<AudienceAvatars audience={audienceOf(item.event)} />}
            onPress={() => open(item)}
          />
        )}
        ListFooterComponent={
          <Block>
            <Text variant="secondary" tone="muted" aria-live="polite">
              {remark()}
            </Text>
          </Block>
        }
        style={styles.results}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ results: { height: 6 * ROW_HEIGHT } });
