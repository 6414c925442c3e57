import { wallClockAt } from '@pencilled/core/days';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Block } from '@/components/ui/Block';
import { Row } from '@/components/ui/Row';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { ROW_HEIGHT } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-days';
import { useClock } from '@/stores/clock-store';
import { searchCities } from '@/utils/cities';

interface Props {
  readonly onChoose: (timeZone: string) => void;
  readonly onClose: () => void;
}

export function CitySheet({ onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useClock((clock) => clock.now);
  const [typed, setTyped] = useState('');
  const cities = searchCities(useDeferredValue(typed), useLanguage());

  return (
    <SheetFrame title={t('account.timeZone.label')} onClose={onClose}>
      <Block>
        <TextField
          label={t('account.timeZone.search')}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          value={typed}
          onChangeText={setTyped}
        />
      </Block>
      <FlatList
        style={styles.list}
        keyboardShouldPersistTaps="handled"
        data={cities}
        keyExtractor={({ name, timeZone }) => timeZone + name}
        renderItem={({ item: { name, country, timeZone } }) => (
          <Row
            title={name}
            subtitle={country}
            trailing={<Text tone="muted">{wallClockAt(now, timeZone).time}</Text>}
            onPress={() => onChoose(timeZone)}
          />
        )}
        ListEmptyComponent={
          <Block>
            <Text tone="muted">{t('account.timeZone.notFound')}</Text>
          </Block>
        }
      />
    </SheetFrame>
  );
}

// A set height keeps the sheet still while its rows come and go.
const styles = StyleSheet.create({ list: { height: ROW_HEIGHT * 7.5 } });
