import type { NewInvite } from '@pencilled/core/invites';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeCard } from '@/components/account/CodeCard';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetFrameProps } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { useFormatInstant } from '@/hooks/use-format-instant';
import { useSnapshot } from '@/hooks/use-snapshot';
import { makeInvite } from '@/stores/family';
import { joinDetails } from '@/utils/names';

import { MadeCodeSheet } from './MadeCodeSheet';

interface Props extends SheetFrameProps {
  readonly text: string;
  /** Undefined while the sheet's children still wait for a role to be chosen. */
  readonly invite: NewInvite | undefined;
}

export function InviteSheet({ text, invite, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const household = useSnapshot((snapshot) => snapshot.household.name);
  const formatInstant = useFormatInstant();
  const making = useMutation({ mutationFn: makeInvite });

  if (!making.isSuccess) {
    return (
      <ConfirmSheet
        {...frame}
        text={text}
        error={making.error}
        confirm={{
          kind: 'primary',
          label: t('family.invite.make'),
          disabled: !invite,
          isBusy: making.isPending,
          onPress: () => invite && making.mutate(invite),
        }}
      >
        {children}
      </ConfirmSheet>
    );
  }

  const { id, code, expiresAt } = making.data;
  const day = formatInstant(expiresAt, 'dayAndMonth');
  return (
    <MadeCodeSheet {...frame} codeId={id}>
      <Text>{t('family.invite.howTo')}</Text>
      <CodeCard code={code} message={t('family.invite.message', { household, code, day })}>
        <Text variant="secondary" tone="muted">
          {joinDetails(
            t(`common.roles.${making.variables.role}`),
            t('family.invite.until', { day }),
          )}
        </Text>
      </CodeCard>
      <Text variant="secondary" tone="muted">
        {t('family.invite.shownOnce')}
      </Text>
    </MadeCodeSheet>
  );
}
