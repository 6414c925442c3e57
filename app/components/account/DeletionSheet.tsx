import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';

interface Props extends PropsWithChildren {
  readonly what: 'account' | 'childAccount' | 'household' | 'adult' | 'child';
  /** Of the adult or the child who is being removed. */
  readonly name?: string;
  readonly onDelete: () => Promise<void>;
  readonly onClose: () => void;
}

/** Says what will go and what will stay, and waits for a typed word. */
export function DeletionSheet({ what, name, onDelete, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const word = t('account.deletion.word');

  return (
    <ConfirmWorkSheet
      title={t(`account.deletion.${what}.title`, { name })}
      text={t('account.deletion.forGood')}
      confirm={{
        label: t('account.deletion.confirm'),
        disabled: typed.trim().toUpperCase() !== word,
      }}
      work={onDelete}
      onClose={onClose}
    >
      <Banner
        tone="danger"
        icon="delete-outline"
        text={t(`account.deletion.${what}.goes`, { name })}
      />
      <Banner icon="information-outline" text={t(`account.deletion.${what}.stays`, { name })} />
      {children}
      <TextField
        label={t('account.deletion.typeWord', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmWorkSheet>
  );
}
