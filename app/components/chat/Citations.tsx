import type { Citation } from '@pencilled/core/chat';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';
import { useFormatDay } from '@/hooks/use-days';
import { useMember } from '@/hooks/use-snapshot';
import { goTo } from '@/stores/navigation-store';
import type { Place } from '@/utils/links';
import { joinDetails } from '@/utils/names';

export type PlaceOf = (citation: Citation) => Place;

const CHIPS_AT_FIRST = 3;

/** An earlier message has no page to open, so it gets no chip. */
const ICONS: Partial<Record<Citation['kind'], IconName>> = {
  event: 'calendar-blank-outline',
  contact: 'phone-outline',
  member: 'account-outline',
  reminder: 'bell-outline',
  privateReminder: 'bell-outline',
  note: 'lightbulb-outline',
  trip: 'bag-suitcase-outline',
  document: 'card-account-details-outline',
};

interface ChipProps {
  readonly citation: Citation;
  readonly place: Place;
}

function CitationChip({ citation, place }: ChipProps): ReactNode {
  const { kind, label, day, memberId } = citation;
  const formatDay = useFormatDay();
  const colour = useMember(kind === 'event' || kind === 'member' ? memberId : null)?.colour;
  const when = day && formatDay(day, kind === 'event' ? 'short' : 'date');

  return (
    <Touchable
      role="link"
      onPress={() => goTo(place.section, place.selectedId)}
      style={styles.chip}
    >
      <Chip
        label={joinDetails(label, when)}
        colour={colour}
        icon={colour ? undefined : ICONS[kind]}
      />
    </Touchable>
  );
}

interface Props {
  readonly citations: readonly Citation[];
  readonly placeOf: PlaceOf;
}

export function Citations({ citations, placeOf }: Props): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const openable = citations.filter(({ kind }) => ICONS[kind]);
  const isFolded = !showsAll && openable.length > CHIPS_AT_FIRST + 1;
  const shown = isFolded ? openable.slice(0, CHIPS_AT_FIRST) : openable;

  if (shown.length === 0) return null;
  return (
    <View style={styles.chips}>
      {shown.map((citation) => (
        <CitationChip
          key={citation.id + citation.day}
          citation={citation}
          place={placeOf(citation)}
        />
      ))}
      {isFolded && (
        <Touchable onPress={() => setShowsAll(true)} style={styles.chip}>
          <Chip
            icon="chevron-down"
            label={t('chat.moreSources', { number: openable.length - shown.length })}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginBottom: -6 },
  chip: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
});
