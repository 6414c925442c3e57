import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useUnlocking } from '@/hooks/use-unlocking';

import { UnlockTrouble } from './UnlockTrouble';

/** Stands in for the one part of a page that needs unlock. */
export function LockedBanner({ text }: { readonly text: string }): ReactNode {
  const unlocking = useUnlocking();
  return (
    <Block>
      <Banner icon="fingerprint" text={text} actions={[unlocking.button]} />
      <UnlockTrouble unlocking={unlocking} />
    </Block>
  );
}
