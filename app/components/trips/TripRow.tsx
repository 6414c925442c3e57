import type { TripSummary } from '@pencilled/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMembers } from '@/hooks/use-snapshot';
import { themedStyles } from '@/hooks/use-theme';
import { useTripWords } from '@/hooks/use-trip-words';
import { joinDetails } from '@/utils/names';

interface Props {
  readonly trip: TripSummary;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function TripRow({ trip, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { destination, warningCount } = trip;
  const dates = useTripWords().dates(trip);
  const travellers = useMembers().filter(({ id }) => trip.travellerIds.includes(id));
  const names = travellers.map(({ displayName }) => displayName).join(', ');
  const toCheck = warningCount > 0 && t('trips.toCheck', { warningCount });

  return (
    <Touchable
      aria-label={joinDetails(destination, dates, names, toCheck)}
      aria-selected={isSelected}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      <View style={styles.row}>
        <View style={styles.line}>
          <Text variant="heading" style={styles.words}>
            {destination}
          </Text>
          {toCheck && <Badge tone="warning" label={toCheck} />}
        </View>
        <View style={styles.line}>
          <Text variant="secondary" tone="muted" style={styles.words}>
            {dates}
          </Text>
          <View style={styles.travellers}>
            {travellers.map((traveller) => (
              <Avatar key={traveller.id} member={traveller} size={24} />
            ))}
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    gap: 8,
    marginHorizontal: 16,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  words: { flexShrink: 1 },
  travellers: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  selected: { backgroundColor: colours.accentWash },
}));
