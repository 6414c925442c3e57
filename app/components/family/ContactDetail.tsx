import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { GoneNotice } from '@/components/ui/GoneNotice';
import { PageHeading } from '@/components/ui/PageHeading';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { call } from '@/stores/calls';
import { queueWrite } from '@/stores/outbox-store';

import { ContactSheet } from './ContactSheet';

interface Props {
  readonly id: string;
  readonly onDeleted?: () => void;
}

export function ContactDetail({ id, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCan('editContacts');
  const contact = useSnapshot(({ contacts }) => contacts.find((each) => each.id === id));

  if (!contact) return <GoneNotice />;
  return (
    <RuledScroll>
      <PageHeading title={contact.name} subtitle={contact.relation} />
      <Block>
        <Text selectable variant="heading">
          {contact.phone}
        </Text>

        <Button
          icon="phone"
          label={t('family.contacts.call')}
          onPress={() => call(contact.phone)}
        />
      </Block>
      {canEdit && (
        <>
          <SheetRow
            icon="pencil-outline"
            title={t('family.contacts.edit')}
            sheet={(close) => <ContactSheet contact={contact} onClose={close} />}
          />
          <SheetRow
            icon="delete-outline"
            tone="danger"
            title={t('family.contacts.delete')}
            sheet={(close) => (
              <ConfirmWorkSheet
                title={t('family.contacts.deleteTitle')}
                text={t('family.contacts.deleteText', { name: contact.name })}
                confirm={{ label: t('common.delete') }}
                work={() =>
                  queueWrite({ kind: 'deleteContact', id, body: { before: contact } }).then(
                    onDeleted,
                  )
                }
                onClose={close}
              />
            )}
          />
        </>
      )}
    </RuledScroll>
  );
}
