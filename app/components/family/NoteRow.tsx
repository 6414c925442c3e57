import type { Note } from '@pencilled/core/notes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { useFormatInstant } from '@/hooks/use-format-instant';
import { useCan, useMember } from '@/hooks/use-snapshot';
import { joinDetails } from '@/utils/names';

import { EditNoteSheet } from './EditNoteSheet';

interface Props {
  readonly note: Note;
  readonly leading: ReactNode;
  /** Follows the author and the day. */
  readonly remark?: string;
}

export function NoteRow({ note, leading, remark }: Props): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCan('editChildNotes');
  const author = useMember(note.authorId)?.displayName ?? t('common.formerMember');
  const formatInstant = useFormatInstant();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Row
        leading={leading}
        title={note.text}
        subtitle={joinDetails(author, formatInstant(note.createdAt, 'date'), remark)}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <EditNoteSheet note={note} onClose={() => setIsEditing(false)} />}
    </>
  );
}
