import type { Member } from '@pencilled/core/members';
import type { TripDetail } from '@pencilled/core/trips';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MemberHeading } from '@/components/vault/MemberHeading';

import { ChecklistRow } from './ChecklistRow';
import { NewItemSheet } from './NewItemSheet';

interface Props {
  readonly trip: TripDetail;
  readonly traveller: Member;
}

export function Checklist({ trip, traveller }: Props): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const items = trip.items.filter(({ memberId }) => memberId === traveller.id);
  const done = items.filter((item) => item.done).length;
  const addLabel = t('trips.item.add', { name: traveller.displayName });

  return (
    <>
      <MemberHeading member={traveller}>
        <Text variant="secondary" tone="muted">
          {t('trips.progress', { done, total: items.length })}
        </Text>
        <View style={styles.add}>
          <IconButton
            icon="plus"
            tone="accent"
            label={addLabel}
            onPress={() => setIsAdding(true)}
          />
        </View>
      </MemberHeading>
      {items.map((item) => (
        <ChecklistRow key={item.id} item={item} />
      ))}
      {isAdding && (
        <NewItemSheet
          title={addLabel}
          tripId={trip.id}
          memberId={traveller.id}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ add: { marginRight: -10 } });
