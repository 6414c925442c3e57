import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCode } from '@/components/account/RecoveryCode';
import { FormPage } from '@/components/onboarding/FormPage';
import { Block } from '@/components/ui/Block';
import { useSetupStep } from '@/hooks/use-setup-step';
import { markRecoveryCodeSaved } from '@/stores/account';
import { useSetup } from '@/stores/setup-store';

export function RecoveryCodeScreen(): ReactNode {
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
