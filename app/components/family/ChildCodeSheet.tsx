import { CHILD_CODE_LENGTH, CHILD_CODE_MINUTES } from '@pencilled/core/invites';
import type { Member } from '@pencilled/core/members';
import { useMutation } from '@tanstack/react-query';
import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeCard } from '@/components/account/CodeCard';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/use-countdown';
import { makeChildCode } from '@/stores/family';

import { MadeCodeSheet } from './MadeCodeSheet';

interface TickingCodeProps {
  readonly code: string;
  readonly onRenew: () => void;
}

function TickingCode({ code, onRenew }: TickingCodeProps): ReactNode {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(CHILD_CODE_MINUTES * secondsInMinute);

  if (secondsLeft === 0) {
    const renew = { label: t('family.childCode.renew'), onPress: onRenew };
    return (
      <Banner
        tone="warning"
        icon="timer-off-outline"
        text={t('family.childCode.expired')}
        actions={[renew]}
      />
    );
  }

  const minutes = Math.floor(secondsLeft / secondsInMinute);
  const seconds = String(secondsLeft % secondsInMinute).padStart(2, '0');
  const half = CHILD_CODE_LENGTH / 2;
  const inHalves = `${code.slice(0, half)} ${code.slice(half)}`;
  return (
    <>
      <Text>{t('family.childCode.howTo')}</Text>
      <CodeCard code={inHalves} message={t('family.childCode.message', { code: inHalves })}>
        <Text variant="secondary" tone="muted" role="timer">
          {t('family.childCode.timeLeft', { minutes, seconds })}
        </Text>
      </CodeCard>
    </>
  );
}

interface Props {
  readonly child: Member;
  readonly onClose: () => void;
}

export function ChildCodeSheet({ child, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const making = useMutation({ mutationFn: () => makeChildCode(child.id) });
  const frame = { title: t('family.childCode.title', { name: child.displayName }), onClose };

  if (!making.isSuccess) {
    const label = t('family.childCode.make');
    return (
      <ConfirmSheet
        {...frame}
        text={t('family.childCode.text')}
        error={making.error}
        confirm={{ kind: 'primary', label, isBusy: making.isPending, onPress: making.mutate }}
      >
        <Banner icon="lock-outline" text={t('family.childCode.newChat')} />
      </ConfirmSheet>
    );
  }

  return (
    <MadeCodeSheet {...frame} codeId={making.data.id}>
      <TickingCode code={making.data.code} onRenew={making.mutate} />
    </MadeCodeSheet>
  );
}
