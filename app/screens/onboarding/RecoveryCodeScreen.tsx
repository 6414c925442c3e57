import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCode } from '@/components/account/RecoveryCode';
import { FormPage } from '@/components/onboarding/FormPage';
import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { Text } from '@/components/ui/Text';
import { useSetupStep } from '@/hooks/use-setup-step';
import { useCan } from '@/hooks/use-snapshot';
import { markRecoveryCodeSaved } from '@/stores/account';
import { useSetup } from '@/stores/setup-store';

function ShownCodePage(): ReactNode {
  const { t } = useTranslation();
  const { header, goOn } = useSetupStep();
  const code = useSetup((setup) => setup.recoveryCode);
  const saving = useMutation({
    mutationFn: () => markRecoveryCodeSaved(code),
    onSuccess: () => goOn(),
  });

  return (
    <FormPage
      {...header}
      heading={t('account.recovery.title')}
      error={saving.error}
      actions={[
        { label: t('account.recovery.saved'), isBusy: saving.isPending, onPress: saving.mutate },
        { kind: 'quiet', label: t('common.notNow'), onPress: goOn },
      ]}
    >
      <Block>
        <RecoveryCode code={code} />
      </Block>
    </FormPage>
  );
}

/** A parent often holds the phone while a child signs in, and the code would open the chat to them. */
export function RecoveryCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { header, goOn } = useSetupStep();
  const [isHidden, setIsHidden] = useState(useCan('shareRemindersWithParents'));

  if (!isHidden) return <ShownCodePage />;
  return (
    <FormPage
      {...header}
      heading={t('account.recovery.child.heading')}
      actions={[
        { label: t('account.recovery.child.show'), onPress: () => setIsHidden(false) },
        { kind: 'quiet', label: t('common.notNow'), onPress: goOn },
      ]}
    >
      <Block>
        <Text>{t('account.recovery.child.text')}</Text>
        <Banner icon="eye-off-outline" text={t('account.recovery.child.alone')} />
      </Block>
    </FormPage>
  );
}
