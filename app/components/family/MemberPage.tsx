import { isChild, type Member } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildReminders } from '@/components/reminders/ChildReminders';
import { Avatar } from '@/components/ui/Avatar';
import { PageHeading } from '@/components/ui/PageHeading';
import { Row } from '@/components/ui/Row';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { SheetRow } from '@/components/ui/SheetRow';
import { useFormatDay } from '@/hooks/use-days';
import { useFormatInstant } from '@/hooks/use-format-instant';
import { useStanding } from '@/hooks/use-standing';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';

import { ChildNotes } from './ChildNotes';
import { ChildSheet } from './ChildSheet';
import { MemberAccess } from './MemberAccess';
import { ProfileSheet } from './ProfileSheet';

interface Props {
  readonly member: Member;
}

function ChildFacts({ member: { birthDate, classes, otherNames } }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  return (
    <>
      {classes.length > 0 && (
        <Row
          icon="school-outline"
          title={classes.join(', ')}
          subtitle={t('family.child.classes.label')}
        />
      )}
      {birthDate && (
        <Row
          icon="cake-variant-outline"
          title={formatDay(birthDate, 'date')}
          subtitle={t('family.child.birthDate')}
        />
      )}
      {otherNames.length > 0 && (
        <Row
          icon="tag-outline"
          title={otherNames.join(', ')}
          subtitle={t('family.child.otherNames.label')}
        />
      )}
    </>
  );
}

function AdultFacts({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  return (
    <>
      <Row
        icon="eye-outline"
        title={t('family.member.mayDo')}
        subtitle={t(`family.roles.${member.role}`)}
      />
      <Row
        icon="calendar-check-outline"
        title={formatInstant(member.createdAt, 'date')}
        subtitle={t('family.member.joined')}
      />
    </>
  );
}

export function MemberPage({
  member,
  onRemoved,
}: Props & { readonly onRemoved: () => void }): ReactNode {
  const { t } = useTranslation();
  const isMe = useSnapshot(({ me }) => me.id === member.id);
  const managesFamily = useCan('manageFamily');
  const readsNotes = useCan('readChildNotes');
  const standing = useStanding(member);

  function editor(close: () => void): ReactNode {
    if (managesFamily && isChild(member)) return <ChildSheet child={member} onClose={close} />;
    return <ProfileSheet member={member} onClose={close} />;
  }

  return (
    <RuledScroll>
      <PageHeading title={member.displayName} subtitle={standing}>
        <Avatar member={member} size={48} />
      </PageHeading>
      {isChild(member) ? <ChildFacts member={member} /> : <AdultFacts member={member} />}
      {(managesFamily || isMe) && (
        <SheetRow icon="pencil-outline" title={t('family.profile.edit')} sheet={editor} />
      )}
      {isChild(member) && readsNotes && <ChildNotes childId={member.id} />}
      {isChild(member) && <ChildReminders childId={member.id} />}
      {managesFamily && !isMe && <MemberAccess member={member} onRemoved={onRemoved} />}
    </RuledScroll>
  );
}
