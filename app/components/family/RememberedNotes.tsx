import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Notice } from '@/components/ui/Notice';
import { PageHeading } from '@/components/ui/PageHeading';
import { Pending } from '@/components/ui/Pending';
import { RuledList } from '@/components/ui/RuledList';
import { useNotes } from '@/hooks/use-family';
import { useMembers } from '@/hooks/use-snapshot';

import { NoteRow } from './NoteRow';

/** A page of the notes that the family chat may use. */
export function RememberedNotes(): ReactNode {
  const { t } = useTranslation();
  const members = useMembers();
  const query = useNotes();

  if (!query.data) return <Pending query={query} />;
  return (
    <RuledList
      data={query.data.filter((note) => note.remembered)}
      ListHeaderComponent={
        <PageHeading
          title={t('family.remembered.title')}
          subtitle={t('family.remembered.subtitle')}
        />
      }
      ListEmptyComponent={
        <Notice
          icon="lightbulb-outline"
          title={t('family.remembered.emptyTitle')}
          text={t('family.remembered.emptyText')}
        />
      }
      renderItem={({ item: note }) => (
        <NoteRow
          note={note}
          leading={<Avatar member={members.find(({ id }) => id === note.childId)} />}
        />
      )}
    />
  );
}
