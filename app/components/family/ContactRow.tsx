import type { Contact } from '@pencilled/core/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TOUCH_TARGET } from '@/constants/theme';
import { call } from '@/stores/calls';

interface Props {
  readonly contact: Contact;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** The call button lies over the row: inside it, a screen reader could not reach it. */
export function ContactRow({ contact, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, relation, phone } = contact;

  return (
    <View>
      <Row
        {...row}
        title={name}
        subtitle={relation || phone}
        trailing={<View style={styles.room} />}
      />
      <View style={styles.call}>
        <IconButton
          icon="phone"
          tone="accent"
          label={t('family.contacts.callName', { name })}
          onPress={() => call(phone)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { width: TOUCH_TARGET - 16 },
  call: { position: 'absolute', top: 0, right: 6, bottom: 0, justifyContent: 'center' },
});
