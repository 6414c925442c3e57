import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { services } from '@/services/device/services';
import { showFailure, showToast } from '@/stores/toast-store';

const MASK = '•••• ••••';

/** A document's number, masked until it is tapped. */
export function NumberRow({ number }: { readonly number: string }): ReactNode {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);

  function copy(): void {
    const copying = services().system.copy(number);
    copying.then(() => showToast(t('common.copied')), showFailure);
  }

  return (
    <>
      <Row
        icon="pound"
        title={isShown ? number : MASK}
        subtitle={t('vault.form.number')}
        label={isShown ? t('vault.detail.hideNumber', { number }) : t('vault.detail.showNumber')}
        trailing={<Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} tone="accent" />}
        onPress={() => setIsShown(!isShown)}
      />
      {isShown && (
        <Row
          icon="content-copy"
          tone="accent"
          title={t('vault.detail.copyNumber')}
          onPress={copy}
        />
      )}
    </>
  );
}
