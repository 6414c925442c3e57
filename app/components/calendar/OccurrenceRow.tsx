import { type Day, daysBetween } from '@pencilled/core/days';
import type { Occurrence } from '@pencilled/core/occurrences';
import { repeatOf } from '@pencilled/core/series';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/constants/theme';
import { useAudience } from '@/hooks/use-audience';
import { useTaker } from '@/hooks/use-taker';
import { joinDetails } from '@/utils/names';

import { AudienceAvatars } from './AudienceAvatars';
import { ColourBands } from './ColourBands';

interface Props {
  readonly occurrence: Occurrence;
  /** The day under which a span is listed. It is the first, unless given. */
  readonly day?: Day;
  readonly hasClash?: boolean;
  readonly isSelected?: boolean;
  readonly onPress?: () => void;
}

const TIMES_WIDTH = 42;

export function OccurrenceRow({ occurrence, day: given, hasClash, ...row }: Props): ReactNode {
  const { event, date, lastDate } = occurrence;
  const { t } = useTranslation();
  const audienceOf = useAudience();
  const taker = useTaker(event.takerId);
  const textScale = Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);

  const audience = audienceOf(event);
  const day = given ?? date;
  const start = day === date ? event.startTime : null;
  const end = day === lastDate ? event.endTime : null;
  const opening = start ?? t(end ? 'calendar.row.until' : 'common.allDay');
  const subtitle = joinDetails(
    date !== lastDate &&
      t('calendar.row.dayOf', {
        day: daysBetween(date, day) + 1,
        days: daysBetween(date, lastDate) + 1,
      }),
    event.place,
    taker?.words,
    !taker && event.rrule && t(`calendar.row.${repeatOf(event.rrule).every}`),
  );
  const names = audience.map(({ name }) => name);
  const warning = hasClash && t('calendar.row.clashes');

  return (
    <Row
      {...row}
      title={event.title}
      subtitle={subtitle}
      label={joinDetails(event.title, opening, end, ...names, subtitle, warning)}
      leading={
        <>
          <View style={{ width: TIMES_WIDTH * textScale }}>
            <Text variant="control" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {opening}
            </Text>
            {end && (
              <Text variant="small" tone="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {end}
              </Text>
            )}
          </View>
          <ColourBands audience={audience} style={styles.stripe} />
        </>
      }
      trailing={
        <>
          {(hasClash || taker?.isMe) && (
            <View>
              {hasClash && <Icon name="alert" size={20} tone="warning" />}
              {taker?.isMe && <Icon name="car" size={20} tone="accent" />}
            </View>
          )}
          <AudienceAvatars audience={audience} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ stripe: { width: 4, alignSelf: 'stretch', borderRadius: 2 } });
