import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetFrameProps } from '@/components/ui/SheetFrame';
import { useIssuedCodes } from '@/hooks/use-family';
import { useMember } from '@/hooks/use-snapshot';

interface Props extends SheetFrameProps {
  readonly codeId: string;
}

/** Shows a code that was just made until someone uses it, and then says who did. */
export function MadeCodeSheet({ codeId, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const used = useIssuedCodes().data?.find(({ id, usedAt }) => id === codeId && usedAt !== null);
  const name = useMember(used?.memberId ?? null)?.displayName;

  return (
    <Sheet {...frame} actions={[{ label: t('common.done'), onPress: frame.onClose }]}>
      {name ? (
        <Banner tone="good" icon="check-circle-outline" text={t('family.codeUsed', { name })} />
      ) : (
        children
      )}
    </Sheet>
  );
}
