import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddEventButton } from '@/components/calendar/AddEventButton';
import { CloseDetailButton } from '@/components/calendar/CloseDetailButton';
import { RecordDetail } from '@/components/calendar/RecordDetail';
import { PrivateSpaceButton } from '@/components/pages/PrivateSpaceButton';
import { TwoPages } from '@/components/pages/TwoPages';
import { TodayPage } from '@/components/today/TodayPage';
import { WeekAhead } from '@/components/today/WeekAhead';
import { BinderTabs } from '@/components/ui/BinderTabs';
import { useRecordTitle } from '@/hooks/use-record-title';
import { useScheduleFilter } from '@/hooks/use-schedule-filter';
import { useTwoPages } from '@/hooks/use-two-pages';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useTwoPages();
  const { selectedId } = pages;
  const { passes, childIds, ...tabs } = useScheduleFilter();
  const detailTitle = useRecordTitle(selectedId);
  const facingPage = pages.isSplit && <WeekAhead passes={passes} />;

  return (
    <TwoPages
      pages={pages}
      title={t('common.tabs.today')}
      actions={<PrivateSpaceButton />}
      tabs={<BinderTabs {...tabs} />}
      list={
        <>
          <TodayPage passes={passes} />
          <AddEventButton initial={{ childIds }} />
        </>
      }
      detailTitle={detailTitle}
      detailTabs={<CloseDetailButton pages={pages} />}
      detail={
        selectedId ? <RecordDetail selectedId={selectedId} onClose={pages.close} /> : facingPage
      }
    />
  );
}
