import { mondayOf } from '@pencilled/core/days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddEventButton } from '@/components/calendar/AddEventButton';
import { CloseDetailButton } from '@/components/calendar/CloseDetailButton';
import { RecordDetail } from '@/components/calendar/RecordDetail';
import { TwoPages } from '@/components/pages/TwoPages';
import { BinderTabs } from '@/components/ui/BinderTabs';
import { IconButton } from '@/components/ui/IconButton';
import { MonthSheet } from '@/components/week/MonthSheet';
import { SearchSheet } from '@/components/week/SearchSheet';
import { TurningWeeks } from '@/components/week/TurningWeeks';
import { WeekActions } from '@/components/week/WeekActions';
import { PAGE_GAP } from '@/constants/layout';
import { useChosenDay } from '@/hooks/use-chosen-day';
import { useToday } from '@/hooks/use-days';
import { useRecordTitle } from '@/hooks/use-record-title';
import { useScheduleFilter } from '@/hooks/use-schedule-filter';
import { type Pages, useTwoPages } from '@/hooks/use-two-pages';
import { useWeekHeader } from '@/hooks/use-week-header';

const RINGS_OVERHANG = 8;

/** The week takes both pages until an event is chosen. */
function widthForWeek({ isSplit, selectedId, listWidth, detailWidth }: Pages): number {
  if (!isSplit) return listWidth;
  return selectedId ? listWidth - RINGS_OVERHANG : listWidth + PAGE_GAP + detailWidth;
}

export function WeekScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useTwoPages('list');
  const { selectedId } = pages;
  const today = useToday();
  const [day, chooseDay] = useChosenDay(selectedId);
  const { passes, childIds, ...tabs } = useScheduleFilter();
  const { title, hasPadlock } = useWeekHeader(day);
  const detailTitle = useRecordTitle(selectedId);
  const [sheet, setSheet] = useState<'month' | 'search'>();

  const closeSheet = (): void => setSheet(undefined);

  return (
    <>
      <TwoPages
        pages={pages}
        title={title}
        actions={
          <WeekActions
            day={day}
            hasPadlock={hasPadlock}
            onChoose={chooseDay}
            onOpenMonth={() => setSheet('month')}
          />
        }
        tabs={
          <View style={styles.tabLine}>
            <View style={styles.tabs}>
              <BinderTabs {...tabs} />
            </View>
            {mondayOf(day) !== mondayOf(today) && (
              <IconButton
                icon="calendar-today"
                tone="accent"
                label={t('calendar.week.thisWeek')}
                onPress={() => chooseDay(today)}
              />
            )}
            <IconButton
              icon="magnify"
              label={t('calendar.search.title')}
              onPress={() => setSheet('search')}
            />
          </View>
        }
        list={
          <>
            <TurningWeeks
              day={day}
              width={widthForWeek(pages)}
              passes={passes}
              onChoose={chooseDay}
            />
            <AddEventButton initial={{ date: day, childIds }} />
          </>
        }
        detailTitle={detailTitle}
        detailTabs={<CloseDetailButton pages={pages} />}
        detail={selectedId && <RecordDetail selectedId={selectedId} onClose={pages.close} />}
      />
      {sheet === 'month' && (
        <MonthSheet chosen={day} passes={passes} onChoose={chooseDay} onClose={closeSheet} />
      )}
      {sheet === 'search' && <SearchSheet onSelect={pages.select} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ tabLine: { flexDirection: 'row' }, tabs: { flex: 1 } });
