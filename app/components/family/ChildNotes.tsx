import type { NoteFields } from '@pencilled/core/notes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProposalCard } from '@/components/cards/ProposalCard';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pending } from '@/components/ui/Pending';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useNotes } from '@/hooks/use-family';
import { useNewId } from '@/hooks/use-new-id';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { saveNote } from '@/stores/family';
import { queueWrite } from '@/stores/outbox-store';

import { NoteRow } from './NoteRow';
import { NoteSheet } from './NoteSheet';

interface Props {
  readonly childId: string;
}

/** Saves a parent's note, and sends anyone else's for approval. */
function NewNoteSheet({ childId, onClose }: Props & { readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCan('editChildNotes');
  const id = useNewId();

  function save(note: NoteFields): Promise<void> {
    if (canEdit) return saveNote(id, note);
    return queueWrite({ kind: 'propose', id, body: { kind: 'addNote', note } });
  }

  return (
    <NoteSheet
      title={t('family.notes.new')}
      initial={{ text: '', childId, remembered: false }}
      saveLabel={t(canEdit ? 'common.save' : 'family.notes.propose')}
      onSave={save}
      onClose={onClose}
    />
  );
}

function NoteRows({ childId }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useNotes();
  if (!query.data) return <Pending query={query} />;

  const notes = query.data.filter((note) => note.childId === childId);
  if (notes.length === 0) {
    return (
      <Block>
        <Text variant="secondary" tone="muted">
          {t('family.notes.empty')}
        </Text>
      </Block>
    );
  }
  return notes.map((note) => (
    <NoteRow
      key={note.id}
      note={note}
      leading={<Icon name="note-text-outline" />}
      remark={note.remembered ? t('family.notes.inChat') : undefined}
    />
  ));
}

export function ChildNotes({ childId }: Props): ReactNode {
  const { t } = useTranslation();
  const waiting = useSnapshot(({ proposals }) => proposals).filter(
    ({ change }) => change.kind === 'addNote' && change.note.childId === childId,
  );
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <SectionLabel label={t('family.notes.title')}>
        <Button kind="link" label={t('family.notes.add')} onPress={() => setIsAdding(true)} />
      </SectionLabel>
      {waiting.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
      <NoteRows childId={childId} />
      {isAdding && <NewNoteSheet childId={childId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
