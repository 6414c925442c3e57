import { addDays, type Day, daysBetween, mondayOf } from '@pencilled/core/days';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Leaf } from './Leaf';
import { WeekPage, type WeekPageProps } from './WeekPage';

/** The chosen day's week. The week before it turns away like a page, with the new one beneath. */
export function TurningWeeks({ day, ...page }: WeekPageProps): ReactNode {
  const [shownDay, setShownDay] = useState(day);
  const [leavingDay, setLeavingDay] = useState<Day>();
  const [liftedBy, setLiftedBy] = useState(0);

  if (day !== shownDay) {
    setShownDay(day);
    if (mondayOf(day) !== mondayOf(shownDay)) setLeavingDay(shownDay);
  }

  const forgetLeaving = (): void => setLeavingDay(undefined);

  function lift(step: number): void {
    forgetLeaving();
    setLiftedBy(step);
  }

  function release(step: number): void {
    setLiftedBy(0);
    page.onChoose(addDays(day, step * 7));
  }

  const dayBeneath = liftedBy === 0 ? undefined : addDays(day, liftedBy * 7);
  const pile = [dayBeneath, day, leavingDay].filter((each) => each !== undefined);

  return (
    <View style={styles.pile}>
      {pile.map((each) => (
        <Leaf
          key={mondayOf(each)}
          width={page.width}
          isOpen={each === day}
          turnedBy={each === leavingDay ? Math.sign(daysBetween(each, day)) : 0}
          onLift={lift}
          onRelease={release}
          onOutOfSight={forgetLeaving}
        >
          <WeekPage {...page} day={each} />
        </Leaf>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pile: { flex: 1, overflow: 'hidden' } });
