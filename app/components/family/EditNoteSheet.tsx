import type { Note } from '@pencilled/core/notes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { deleteNote, saveNote } from '@/stores/family';

import { NoteSheet } from './NoteSheet';

interface Props {
  readonly note: Note;
  readonly onClose: () => void;
}

export function EditNoteSheet({ note, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [openedVersion] = useState(note.version);
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <NoteSheet
      title={t('family.notes.edit')}
      initial={note}
      otherActions={[
        { kind: 'danger', label: t('common.delete'), onPress: () => setIsDeleting(true) },
      ]}
      onSave={(fields) => saveNote(note.id, { ...fields, version: openedVersion })}
      onClose={onClose}
    >
      {isDeleting && (
        <ConfirmWorkSheet
          title={t('family.notes.deleteTitle')}
          text={t('family.notes.deleteText')}
          confirm={{ label: t('family.notes.delete') }}
          work={() => deleteNote(note.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </NoteSheet>
  );
}
