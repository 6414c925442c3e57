import { type ReactNode, useEffect, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { joinDetails } from '@/utils/names';

import type { StandIns } from '../stand-ins/stand-ins';

/** What a phone would hold in its own calendar and in its notification centre. */
export function StandInContents({ standIns }: { readonly standIns: StandIns }): ReactNode {
  const { calendar, notifications } = standIns;
  const [notices, setNotices] = useState(notifications.shown);
  const entries = calendar.entries();

  useEffect(() => {
    void notifications
      .scheduled()
      .then((coming) => setNotices([...notifications.shown, ...coming]));
  }, [notifications]);

  return (
    <>
      <SectionLabel label={`Notices, shown and coming: ${notices.length}`} />
      {notices.map(({ key, at, title, body }) => (
        <Row key={key} title={title} subtitle={joinDetails(at, body)} />
      ))}
      <SectionLabel label={`Device calendar: ${entries.length}`} />
      {entries.map(({ id, title, date, startTime, place }) => (
        <Row key={id} title={title} subtitle={joinDetails(date, startTime, place)} />
      ))}
    </>
  );
}
