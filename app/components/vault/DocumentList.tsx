import type { VaultDocument } from '@pencilled/core/documents';
import type { ReactElement, ReactNode } from 'react';

import { RuledList } from '@/components/ui/RuledList';
import { useMembers } from '@/hooks/use-snapshot';

import { DocumentRow } from './DocumentRow';
import { MemberHeading } from './MemberHeading';

interface Props {
  /** Members are listed in the order in which their documents first appear. */
  readonly documents: readonly VaultDocument[];
  readonly selectedId: string | null;
  readonly onSelect: (id: string) => void;
  readonly empty: ReactElement;
}

export function DocumentList({ documents, selectedId, onSelect, empty }: Props): ReactNode {
  const members = useMembers();
  const ownerIds = [...new Set(documents.map(({ memberId }) => memberId))];
  const lines = ownerIds.flatMap((ownerId) => [
    ...members.filter(({ id }) => id === ownerId),
    ...documents.filter(({ memberId }) => memberId === ownerId),
  ]);

  return (
    <RuledList
      data={lines}
      extraData={selectedId}
      ListEmptyComponent={empty}
      renderItem={({ item }) =>
        'displayName' in item ? (
          <MemberHeading member={item} />
        ) : (
          <DocumentRow
            document={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )
      }
    />
  );
}
