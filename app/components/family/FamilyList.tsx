import { ROLES } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/Block';
import { PageHeading } from '@/components/ui/PageHeading';
import { RuledList } from '@/components/ui/RuledList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCan, useMembers, useSnapshot } from '@/hooks/use-snapshot';

import { AddToFamily } from './AddToFamily';
import { ContactRow } from './ContactRow';
import { Invites } from './Invites';
import { MemberRow } from './MemberRow';

interface Props {
  readonly selectedId: string | null;
  readonly onSelect: (id: string) => void;
}

export function FamilyList({ selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const householdName = useSnapshot(({ household }) => household.name);
  const contacts = useSnapshot((snapshot) => snapshot.contacts);
  const managesFamily = useCan('manageFamily');
  const editsContacts = useCan('editContacts');
  const members = [...useMembers()].sort(
    (one, other) => ROLES.indexOf(one.role) - ROLES.indexOf(other.role),
  );

  const aboveContacts = (
    <>
      <PageHeading
        title={householdName}
        subtitle={t('family.memberCount', { count: members.length })}
      />
      {members.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          isSelected={member.id === selectedId}
          onPress={() => onSelect(member.id)}
        />
      ))}
      {managesFamily && <Invites />}
      <SectionLabel label={t('family.contacts.title')} />
      {contacts.length === 0 && (
        <Block>
          <Text variant="secondary" tone="muted">
            {t(editsContacts ? 'family.contacts.addFirst' : 'family.contacts.none')}
          </Text>
        </Block>
      )}
    </>
  );

  return (
    <>
      <RuledList
        data={contacts}
        ListHeaderComponent={aboveContacts}
        renderItem={({ item }) => (
          <ContactRow
            contact={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
      {managesFamily && <AddToFamily />}
    </>
  );
}
