import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Writing } from '@/hooks/use-writing';
import { clearPrivateChat } from '@/services/chats';

export function ClearChatButton({ writing }: { readonly writing: Writing }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('chat.private.clear.label')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmWorkSheet
          title={t('chat.private.clear.title')}
          text={t('chat.private.clear.text')}
          confirm={{ label: t('chat.private.clear.confirm') }}
          work={() => clearPrivateChat().then(() => writing.forget(writing.unsent))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
