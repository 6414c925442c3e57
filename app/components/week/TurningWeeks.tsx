import { addDays, type Day, daysBetween, mondayOf } from '@pencilled/core/days';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Leaf } from './Leaf';
import { WeekPage, type WeekPageProps } from './WeekPage';

/**
 * The chosen day's week. The last one turns away like a page, with the new one beneath it. Both
 * neighbours are laid out unseen in idle time, so a turn has only to uncover one.
 */
export function TurningWeeks({ day, ...page }: WeekPageProps): ReactNode {
  const [shownDay, setShownDay] = useState(day);
  const [leavingDay, setLeavingDay] = useState<Day>();
  const [liftedBy, setLiftedBy] = useState(0);
  const settledDay = useDeferredValue(useIsFocused() ? day : null, null);

  if (day !== shownDay) {
    setShownDay(day);
    setLiftedBy(0);
    if (mondayOf(day) !== mondayOf(shownDay)) setLeavingDay(shownDay);
  }

  const forgetLeaving = (): void => setLeavingDay(undefined);
  const weeksOn = (step: number): Day => addDays(day, step * 7);

  function lift(step: number): void {
    forgetLeaving();
    setLiftedBy(step);
  }

  const inSightFromBelow = [weeksOn(liftedBy), day, leavingDay];
  const prepared = [-7, 0, 7].map((offset) => settledDay && addDays(settledDay, offset));
  const days = [...prepared, ...inSightFromBelow].filter((each) => typeof each === 'string');
  const dayByMonday = new Map(days.map((each) => [mondayOf(each), each]));

  return (
    <View style={styles.pile}>
      {[...dayByMonday].map(([monday, each]) => (
        <Leaf
          key={monday}
          width={page.width}
          level={inSightFromBelow.lastIndexOf(each) + 1}
          isOpen={each === day}
          turnedBy={each === leavingDay ? Math.sign(daysBetween(each, day)) : 0}
          onLift={lift}
          onSwipe={(step) => page.onChoose(weeksOn(step))}
          onOutOfSight={forgetLeaving}
        >
          <WeekPage {...page} day={each} />
        </Leaf>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pile: { flex: 1, overflow: 'hidden' } });
